import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CardSegment} from '../../../components/CardSegment';
import {LevelBar} from '../../../components/LevelBar';
import {ListRow} from '../../../components/ListRow';
import {SectionLabel} from '../../../components/SectionLabel';
import {Text} from '../../../components/Text';
import type {HistoryEntry} from '../../../features/levelHistory/levelHistorySelectors';
import {selectUserName} from '../../../features/workspace/workspaceSelectors';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useMoneyFormatter} from '../../../hooks/useMoneyFormatter';
import {useAppSelector} from '../../../hooks/useStore';
import type {Cartridge, LevelEvent, Replacement} from '../../../services/api/types';
import {getStatus} from '../../../sync/cartridgeRules';
import {spacing} from '../../../theme/tokens';
import {formatTime} from '../../../utils/dates';
import {joinTexts} from '../../../utils/joinTexts';
import {toCents} from '../../../utils/money';

interface HistoryRowProps {
  entry: HistoryEntry;
  cartridge: Cartridge;
  isFirstOfMonth: boolean;
  isLastOfMonth: boolean;
}

/** The rows of one month join into one card, which keeps the list virtualized row by row. */
export function HistoryRow({
  entry,
  cartridge,
  isFirstOfMonth,
  isLastOfMonth,
}: HistoryRowProps): ReactElement {
  const dateText = format(parseISO(entry.date), 'MMM d');
  return (
    <View style={styles.container}>
      {isFirstOfMonth && <SectionLabel label={format(parseISO(entry.date), 'MMMM yyyy')} />}
      <CardSegment isFirst={isFirstOfMonth} isLast={isLastOfMonth}>
        {entry.kind === 'level' ? (
          <LevelEventRow event={entry.event} cartridge={cartridge} dateText={dateText} />
        ) : (
          <ReplacementRow replacement={entry.replacement} dateText={dateText} />
        )}
      </CardSegment>
    </View>
  );
}

interface LevelEventRowProps {
  event: LevelEvent;
  cartridge: Cartridge;
  dateText: string;
}

function LevelEventRow({event, cartridge, dateText}: LevelEventRowProps): ReactElement {
  const {t} = useTranslation(['cartridge', 'common']);
  const userName = useAppSelector(state => selectUserName(state, event.user_id));
  const status = getStatus({...cartridge, level_pct: event.level_pct});
  return (
    <View accessible>
      <ListRow
        icon={event.source === 'auto' ? 'wifi' : 'pencil-outline'}
        tone={status === 'ok' ? 'neutral' : status}
        title={t(`history.${event.source}Level`)}
        subtitle={joinTexts([`${dateText}, ${formatTime(event.at)}`, userName])}
        trailing={
          <View style={styles.level}>
            <Text variant="bodyStrong" isCentered>
              {t('common:percent', {value: event.level_pct})}
            </Text>
            <LevelBar
              levelPct={event.level_pct}
              color={cartridge.color}
              supplyType={cartridge.supply_type}
            />
          </View>
        }
      />
    </View>
  );
}

interface ReplacementRowProps {
  replacement: Replacement;
  dateText: string;
}

function ReplacementRow({replacement, dateText}: ReplacementRowProps): ReactElement {
  const {t} = useTranslation('cartridge', {keyPrefix: 'history'});
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const {id, cartridge_id, cost, note, user_id} = replacement;
  const userName = useAppSelector(state => selectUserName(state, user_id));
  const costText = cost === null ? t('costMissing') : formatMoney(toCents(cost));
  return (
    <ListRow
      icon="swap-horizontal"
      tone={cost === null ? 'low' : 'ok'}
      title={t('replaced')}
      subtitle={joinTexts([joinTexts([dateText, userName]), cost === null && costText, note], '\n')}
      value={cost === null ? undefined : costText}
      accessibilityLabel={joinTexts([t('replaced'), dateText, userName, costText, note], ', ')}
      onPress={() =>
        navigation.navigate('ReplacementForm', {cartridgeId: cartridge_id, replacementId: id})
      }
    />
  );
}

const styles = StyleSheet.create({container: {gap: spacing.sm}, level: {minWidth: 44, gap: 2}});
