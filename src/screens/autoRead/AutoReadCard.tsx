import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from '../../components/Button';
import {Card} from '../../components/Card';
import {RowContent, type RowContentProps} from '../../components/ListRow';
import {useToast} from '../../components/Toast';
import {isReadable, type ReadablePrinter} from '../../features/autoRead/autoReadSelectors';
import {selectPrinter} from '../../features/printers/printerSelectors';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useNow} from '../../hooks/useNow';
import {useAppSelector} from '../../hooks/useStore';
import {spacing} from '../../theme/tokens';
import {formatAge} from '../../utils/dates';
import {BlockerBanner} from './BlockerBanner';
import {MatchingNotice} from './components/MatchingNotice';
import {ReadErrorNotice} from './components/ReadErrorNotice';
import {useReadNow} from './useReadNow';

export function AutoReadCard({printerId}: {printerId: string}): ReactElement {
  const {t} = useTranslation('autoRead');
  const navigation = useAppNavigation();
  const printer = useAppSelector(state => selectPrinter(state, printerId));
  if (isReadable(printer)) {
    return <ReadNowCard printer={printer} />;
  }
  return (
    <Card>
      <StatusRow
        icon="wifi-off"
        tone="neutral"
        title={t('card.off')}
        subtitle={t('card.manual')}
        button={{
          label: t('card.setUp'),
          accessibilityLabel: t('card.setUpLabel'),
          variant: 'tinted',
          onPress: () => navigation.navigate('PrinterForm', {printerId, startsAutoRead: true}),
        }}
      />
    </Card>
  );
}

function ReadNowCard({printer}: {printer: ReadablePrinter}): ReactElement {
  const {t} = useTranslation('autoRead');
  const showToast = useToast();
  const now = useNow();
  const {readNow, isReading, blocker} = useReadNow(printer.id);
  const {last_read_at, last_read_error} = printer;
  const lastRead = last_read_at
    ? t('card.lastRead', {age: formatAge(last_read_at, now)})
    : t('card.neverRead');

  async function readLevels(): Promise<void> {
    if ((await readNow())?.error === null) {
      showToast({message: t('card.levelsRead')});
    }
  }

  async function acceptDevice(): Promise<void> {
    if ((await readNow({acceptsOtherDevice: true}))?.reading) {
      showToast({message: t('mismatch.accepted'), tone: 'accent'});
    }
  }

  function renderNotice(): ReactElement {
    if (blocker) {
      return <BlockerBanner blocker={blocker} />;
    }
    return last_read_error ? (
      <ReadErrorNotice printer={printer} error={last_read_error} onAcceptDevice={acceptDevice} />
    ) : (
      <MatchingNotice printer={printer} />
    );
  }

  return (
    <Card>
      <StatusRow
        icon={last_read_error ? 'wifi-alert' : 'wifi'}
        tone={last_read_error ? 'low' : 'ok'}
        title={t('card.on')}
        subtitle={isReading ? t('card.reading') : lastRead}
        button={{label: t('card.readNow'), isLoading: isReading, onPress: readLevels}}
      />
      {!isReading && renderNotice()}
    </Card>
  );
}

function StatusRow({button, ...content}: RowContentProps & {button: ButtonProps}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.content}>
        <RowContent {...content} />
      </View>
      <Button size="compact" style={styles.button} {...button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md},
  // The button fills the row only after it has wrapped to its own.
  content: {
    flexGrow: 1000,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  button: {flexGrow: 1},
});
