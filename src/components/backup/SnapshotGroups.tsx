import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { COUNTED_ENTITIES, type DataCounts } from '@/lib/domain/data-counts';
import { KEPT_SNAPSHOT_COUNTS, type Snapshot } from '@/lib/import-export/routy/snapshot-directory';

import { useInstantFormatter } from './use-instant-formatter';

const GROUPS = [
  { kind: 'safety', icon: 'shield-checkmark-outline' },
  { kind: 'daily', icon: 'time-outline' },
] as const;

type SnapshotGroupsProps = { snapshots: Snapshot[]; onSelect: (snapshot: Snapshot) => void };

export function SnapshotGroups({ snapshots, onSelect }: SnapshotGroupsProps) {
  const { t } = useTranslation();
  const { formatInstant } = useInstantFormatter();

  function describeCounts(counts: DataCounts): string {
    return (
      COUNTED_ENTITIES.map((name) => t(`backup.counts.${name}`, { count: counts[name] }))
        // A no-break space keeps each number on the line of its noun.
        .map((text) => text.replaceAll(' ', '\u00A0'))
        .join(' · ')
    );
  }

  return GROUPS.map(({ kind, icon }) => {
    const members = snapshots.filter((snapshot) => snapshot.kind === kind);
    if (members.length === 0) return null;
    return (
      <View key={kind}>
        <SectionHeader
          title={t(`backup.snapshots.${kind}`)}
          detail={t('backup.snapshots.limit', { limit: KEPT_SNAPSHOT_COUNTS[kind] })}
        />
        <RowGroup>
          {members.map((snapshot) => (
            <ListRow
              key={snapshot.name}
              icon={icon}
              label={formatInstant(snapshot.createdAt)}
              description={describeCounts(snapshot.counts)}
              onPress={() => onSelect(snapshot)}
            />
          ))}
        </RowGroup>
      </View>
    );
  });
}
