import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BottomSheet} from '../../../components/BottomSheet';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {
  FIELDS,
  getColumnLetter,
  getFieldLabel,
  recognizeColumns,
  REQUIRED_FIELDS,
  TEMPLATE_FIELDS,
  type Field,
} from '../../../features/transfer/columns';
import type {Table} from '../../../features/transfer/readTable';
import {i18n} from '../../../i18n/i18n';
import type {TableLayout} from '../useTableLayout';

const MAX_EXAMPLE_LENGTH = 40;

function getColumnName({header}: Table, index: number): string {
  return header.cells[index] || i18n.t('transfer:columns.column', {letter: getColumnLetter(index)});
}

function describeValues({rows}: Table, index: number): string {
  const value = rows.find(({cells}) => cells[index])?.cells[index].slice(0, MAX_EXAMPLE_LENGTH);
  return value ? i18n.t('transfer:columns.example', {value}) : i18n.t('transfer:columns.empty');
}

export function ColumnList({layout}: {layout: TableLayout}): ReactElement {
  const {t} = useTranslation('transfer');
  const [openField, setOpenField] = useState<Field | null>(null);
  const recognized = recognizeColumns(layout.table.header.cells);
  const fields = new Set([
    ...REQUIRED_FIELDS,
    ...TEMPLATE_FIELDS,
    ...FIELDS.filter(field => recognized[field].length > 0),
  ]);
  return (
    <>
      {!layout.table.isHeaderRecognized && (
        <ListGroup>
          <SwitchRow
            icon="table-row"
            title={t('columns.hasHeader', {row: layout.headerRow})}
            subtitle={t('columns.hasHeaderHint')}
            isOn={layout.hasHeader}
            onChange={layout.setHasHeader}
          />
        </ListGroup>
      )}
      <ListGroup footer={t('columns.footer')}>
        {[...fields].map(field => (
          <FieldRow key={field} field={field} layout={layout} onPress={() => setOpenField(field)} />
        ))}
      </ListGroup>
      {openField && (
        <ColumnSheet field={openField} layout={layout} onClose={() => setOpenField(null)} />
      )}
    </>
  );
}

interface FieldProps {
  field: Field;
  layout: TableLayout;
}

function FieldRow({field, layout, onPress}: FieldProps & {onPress(): void}): ReactElement {
  const {t} = useTranslation('transfer');
  const {table, mapping} = layout;
  const indexes = mapping[field];
  const rowProps = {title: getFieldLabel(field), onPress};
  if (indexes.length === 1) {
    const [index] = indexes;
    return (
      <ListRow
        {...rowProps}
        leading={<Icon name="check-circle" color="ok" />}
        subtitle={`${getColumnName(table, index)} · ${describeValues(table, index)}`}
      />
    );
  }
  if (indexes.length === 0 && !REQUIRED_FIELDS.includes(field)) {
    return (
      <ListRow
        {...rowProps}
        leading={<Icon name="minus-circle-outline" />}
        subtitle={t('columns.unused')}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      leading={<Icon name="alert" color="low" />}
      subtitle={t(indexes.length > 1 ? 'columns.ambiguous' : 'columns.required')}
    />
  );
}

function ColumnSheet({field, layout, onClose}: FieldProps & {onClose(): void}): ReactElement {
  const {t} = useTranslation('transfer');
  const {table, mapping} = layout;
  const indexes = mapping[field];
  const checkMark = <Icon name="check" color="accent" />;

  function chooseColumn(columnIndex: number | null): void {
    layout.setColumn(field, columnIndex);
    onClose();
  }

  return (
    <BottomSheet
      title={getFieldLabel(field)}
      subtitle={t('columns.sheetSubtitle')}
      onClose={onClose}>
      <View>
        {table.header.cells.map(
          (header, index) =>
            (header !== '' || table.rows.some(({cells}) => cells[index])) && (
              <ListRow
                key={index}
                icon="table-column"
                title={getColumnName(table, index)}
                subtitle={describeValues(table, index)}
                trailing={indexes.length === 1 && indexes[0] === index && checkMark}
                hasChevron={false}
                onPress={() => chooseColumn(index)}
              />
            ),
        )}
        {!REQUIRED_FIELDS.includes(field) && (
          <ListRow
            icon="minus-circle-outline"
            tone="neutral"
            title={t('columns.unused')}
            trailing={indexes.length === 0 && checkMark}
            hasChevron={false}
            onPress={() => chooseColumn(null)}
          />
        )}
      </View>
    </BottomSheet>
  );
}
