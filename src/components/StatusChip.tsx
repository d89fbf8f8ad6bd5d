import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from './Badge';

export const statusIcons = {ok: 'check-circle', low: 'alert', out: 'close-circle'} as const;

interface StatusChipProps {
  status: keyof typeof statusIcons;
}

export function StatusChip({status}: StatusChipProps): ReactElement {
  const {t} = useTranslation();
  return <Badge label={t(`status.${status}`)} tone={status} icon={statusIcons[status]} />;
}
