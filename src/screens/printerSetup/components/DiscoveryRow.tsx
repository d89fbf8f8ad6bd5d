import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ListRow} from '../../../components/ListRow';
import type {DiscoveryEntry} from '../../../features/printerSetup/classifyDiscovered';
import {joinTexts} from '../../../utils/joinTexts';

export function DiscoveryRow({
  entry,
  onPress,
}: {
  entry: DiscoveryEntry;
  onPress(): void;
}): ReactElement {
  const {t} = useTranslation('printerSetup');
  const {address, name, model, location} = entry.discovered;
  if (entry.status === 'moved') {
    return (
      <ListRow
        icon="swap-horizontal"
        tone="low"
        title={entry.printer.name}
        subtitle={t('find.movedTo', {address})}
        trailing={
          <Button
            size="compact"
            label={t('find.updateAddress')}
            accessibilityLabel={t('find.updateAddressLabel', {name: entry.printer.name})}
            onPress={onPress}
          />
        }
      />
    );
  }
  const title = entry.printer?.name ?? name;
  const details = [location, model && !title.includes(model) && model, address];
  return (
    <ListRow
      icon={entry.printer ? 'printer-check' : 'printer'}
      tone={entry.printer ? 'ok' : 'accent'}
      title={title}
      subtitle={joinTexts(details)}
      onPress={onPress}
    />
  );
}
