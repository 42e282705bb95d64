import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Card, CardSegment } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { NavigationBar } from '@/components/NavigationBar';
import { Page, PAGE_CONTENT_STYLE } from '@/components/Page';
import { Text } from '@/components/Text';
import { SPACE } from '@/theme';

// Written by scripts/generate-licenses.ts.
import notices from './licenses.json';

export function LicensesScreen() {
  const { t } = useTranslation();
  const [openNotice, setOpenNotice] = useState<(typeof notices)[number]>();

  return (
    <Page kind="stack">
      <NavigationBar title={t('about.licenses')} />
      <FlashList
        data={notices}
        keyExtractor={(notice) => notice.name}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === notices.length - 1}
            dividerInset={SPACE.lg}
          >
            <ListRow
              label={item.name}
              description={item.license}
              onPress={() => setOpenNotice(item)}
            />
          </CardSegment>
        )}
      />
      {openNotice && (
        <BottomSheet title={openNotice.name} isOpen onClose={() => setOpenNotice(undefined)}>
          <Card isPadded>
            <Text variant="caption" selectable>
              {openNotice.text}
            </Text>
          </Card>
        </BottomSheet>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ list: { ...PAGE_CONTENT_STYLE, paddingTop: SPACE.sm } });
