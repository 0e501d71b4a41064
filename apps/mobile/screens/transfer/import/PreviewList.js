import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { formatSizeWithUnit, getPresentSizeDefinitions } from '@callboard/core/sizes';
import { formatCount, joinDetails } from '@callboard/core/text';
import {
  AppText,
  createThemedStyles,
  EmptyState,
  scaleLineCount,
  spacing,
  Tag,
} from '@callboard/ui';
import { listCustomValues } from '@callboard/core/customFields';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { EventStatusTag } from '../../../components/EventStatusTag';
import { useRecord, useRecords } from '../../../context/agency';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { useUnits } from '../../../hooks/useUnits';

function PreviewRow({ title, position, lines, tag }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={scaleLineCount(2)}>
          {title}
        </AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText
            key={index}
            variant="caption"
            color="textSecondary"
            numberOfLines={scaleLineCount(4)}
          >
            {line}
          </AppText>
        ))}
      </View>
      <View style={styles.side}>
        <AppText variant="small" color="textSecondary">
          {position.label}
        </AppText>
        {tag}
      </View>
    </View>
  );
}

function NewPersonRow({ position, values }) {
  const [units] = useUnits();
  const { fullName, kind, phone, email, tags, sizes, custom, notes } = values;
  const sizeTexts = getPresentSizeDefinitions(sizes).map(
    ({ key, label }) => `${label} ${formatSizeWithUnit(key, sizes[key], units)}`,
  );
  const customTexts = listCustomValues(useRecords('fieldDefs'), custom).map(
    ({ fieldDef, text }) => `${fieldDef.name} ${text}`,
  );
  const lines = [
    joinDetails([PERSON_KIND_LABELS[kind], ...tags, phone, email]),
    joinDetails([...sizeTexts, ...customTexts]),
    notes && `Notes: ${joinDetails(notes.split('\n'))}`,
  ];
  return <PreviewRow title={fullName} position={position} lines={lines} />;
}

function NewEventRow({ position, values }) {
  const { formatInterval } = useTimeFormat();
  const eventType = useRecord('eventTypes', values.typeId);
  const personCount = Object.keys(values.participants).length;
  const lines = [
    formatInterval(values),
    joinDetails([
      eventType?.name,
      values.location,
      personCount > 0 && formatCount(personCount, 'person', 'people'),
    ]),
  ];
  const tag = values.status !== 'confirmed' && <EventStatusTag status={values.status} />;
  return <PreviewRow title={values.title} position={position} lines={lines} tag={tag} />;
}

function DuplicateRow({ position, values, duplicateOf }) {
  const { formatInterval } = useTimeFormat();
  const lines = [values.title && formatInterval(values), duplicateOf];
  return <PreviewRow title={values.fullName ?? values.title} position={position} lines={lines} />;
}

function ProblemRow({ position, name, message, severity }) {
  const tag =
    severity === 'error' ? (
      <Tag tone="error" label="Left out" />
    ) : (
      <Tag tone="warning" label="Check" />
    );
  return (
    <PreviewRow title={name || message} position={position} lines={[name && message]} tag={tag} />
  );
}

const LISTS = {
  newRecords: {
    renderItem: ({ item }) =>
      item.values.title ? <NewEventRow {...item} /> : <NewPersonRow {...item} />,
    emptyState: {
      icon: 'playlist-check',
      title: 'Nothing new',
      message: 'See Already here and Problems for the reasons.',
    },
  },
  duplicates: {
    renderItem: ({ item }) => <DuplicateRow {...item} />,
    emptyState: {
      icon: 'content-duplicate',
      title: 'No duplicates',
      message: 'Nothing in this file is here yet.',
    },
  },
  problems: {
    renderItem: ({ item }) => <ProblemRow {...item} />,
    emptyState: {
      icon: 'check-circle-outline',
      title: 'No problems',
      message: 'Everything in this file could be read.',
    },
  },
};

/** `listName` is the key of the list in `preview`. */
export function PreviewList({ preview, listName }) {
  const styles = useStyles();
  const { renderItem, emptyState } = LISTS[listName];
  if (preview[listName].length === 0) return <EmptyState {...emptyState} />;
  return (
    <View style={styles.list}>
      {/* The rows are not controls, so the list itself takes the keyboard focus to scroll. */}
      <FlashList key={listName} tabIndex={0} data={preview[listName]} renderItem={renderItem} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1, backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  text: { flex: 1, gap: spacing.xxs },
  side: { maxWidth: '35%', alignItems: 'flex-end', gap: spacing.xs, paddingTop: spacing.xxs },
}));
