import type {ReactElement} from 'react';
import {ScrollScreen} from '../../../components/Screen';
import {Skeleton} from '../../../components/Skeleton';
import {selectHasWorkspace} from '../../../features/workspace/workspaceSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {WorkspacePending} from '../../startup/WorkspacePending';

/** Replaces a screen until the stock movements have loaded, since its counts need them. */
export function StockLoadingScreen({title}: {title: string}): ReactElement {
  const hasWorkspace = useAppSelector(selectHasWorkspace);
  return (
    <ScrollScreen title={title}>{hasWorkspace ? <Skeleton /> : <WorkspacePending />}</ScrollScreen>
  );
}
