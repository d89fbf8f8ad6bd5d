import {render} from '@testing-library/react-native';
import type {ReactElement, ReactNode} from 'react';
import {UiProviders} from '../../src/components/UiProviders';

function LightUiProviders({children}: {children: ReactNode}): ReactElement {
  return <UiProviders appearance="light">{children}</UiProviders>;
}

/** Renders a shared component, which needs no store. */
export function renderUi(element: ReactElement): ReturnType<typeof render> {
  return render(element, {wrapper: LightUiProviders});
}
