import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {BottomSheet} from '../../../components/BottomSheet';
import {ColorDot} from '../../../components/ColorDot';
import {Icon} from '../../../components/Icon';
import {ListRow, RowContent, rowStyles, type RowContentProps} from '../../../components/ListRow';
import {Spinner} from '../../../components/Spinner';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatMarkerLevel, getMarkerLabels} from '../../../features/autoRead/describeReading';
import type {ReadBlocker} from '../../../features/autoRead/localNetwork';
import type {Marker} from '../../../platform/printerTypes';
import type {Printer} from '../../../services/api/types';
import {joinTexts} from '../../../utils/joinTexts';
import {BlockerBanner} from '../BlockerBanner';

interface MarkerSheetProps {
  printer: Printer;
  markers: Marker[];
  value: number | null;
  isReading: boolean;
  blocker: ReadBlocker | null;
  onRetry(): void;
  onSelect(markerIndex: number | null): void;
  onClose(): void;
}

export function MarkerSheet({
  printer,
  markers,
  value,
  isReading,
  blocker,
  onRetry,
  onSelect,
  onClose,
}: MarkerSheetProps): ReactElement {
  const {t} = useTranslation(['autoRead', 'common']);
  const labels = getMarkerLabels(markers);

  function renderMissingMarkers(): ReactElement {
    if (isReading) {
      return <ListRow leading={<Spinner />} title={t('card.reading')} />;
    }
    return blocker ? (
      <BlockerBanner blocker={blocker} />
    ) : (
      <Banner
        tone="out"
        message={t(`error.${printer.last_read_error ?? 'timeout'}`)}
        title={t('unreachable')}
        actions={[{label: t('common:retry'), onPress: onRetry}]}
      />
    );
  }

  return (
    <BottomSheet
      title={t('marker.label')}
      subtitle={t('marker.sheetSubtitle', {name: printer.name})}
      onClose={onClose}>
      <View role="radiogroup" aria-label={t('marker.label')}>
        <MarkerOption
          icon="auto-fix"
          title={t('marker.automatic')}
          subtitle={t('marker.automaticHint')}
          isSelected={value === null}
          onPress={() => onSelect(null)}
        />
        {markers.map((marker, index) => (
          <MarkerOption
            key={index}
            leading={
              <View style={styles.dot}>
                <ColorDot {...marker} size={20} />
              </View>
            }
            title={labels[index]}
            subtitle={marker.name === labels[index] ? undefined : marker.name}
            level={formatMarkerLevel(marker)}
            isSelected={value === index}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
      {markers.length === 0 && renderMissingMarkers()}
    </BottomSheet>
  );
}

interface MarkerOptionProps extends RowContentProps {
  level?: string;
  isSelected: boolean;
  onPress(): void;
}

function MarkerOption({level, isSelected, onPress, ...content}: MarkerOptionProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={joinTexts([content.title, level], ', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={rowStyles.row}>
      <RowContent {...content} />
      {level ? <Text variant="bodyStrong">{level}</Text> : null}
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({dot: {width: 40, alignItems: 'center'}});
