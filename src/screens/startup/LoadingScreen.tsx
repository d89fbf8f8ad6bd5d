import type {ReactElement} from 'react';
import {ScrollScreen} from '../../components/Screen';
import {WorkspacePending} from './WorkspacePending';

/** Replaces a screen until the replacements and stock movements that it needs have loaded. */
export function LoadingScreen({title}: {title: string}): ReactElement {
  return (
    <ScrollScreen title={title}>
      <WorkspacePending />
    </ScrollScreen>
  );
}
