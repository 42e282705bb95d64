import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Card, RowGroup } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { NavigationBar } from '@/components/NavigationBar';
import { Page, PageScrollView } from '@/components/Page';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { CORNER, SPACE } from '@/theme';

const PRIVACY_TOPICS = [
  { topic: 'offline', icon: 'eye-off-outline' },
  { topic: 'storage', icon: 'phone-portrait-outline' },
  { topic: 'permissions', icon: 'key-outline' },
  { topic: 'files', icon: 'document-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page kind="stack">
      <NavigationBar title={t('about.title')} />
      <PageScrollView>
        <View style={styles.identity}>
          <Image aria-hidden source={require('@assets/images/icon.png')} style={styles.appIcon} />
          <Text variant="figure">{t('about.appName')}</Text>
          <Text variant="subtitle" color="onSurfaceVariant">
            {t('about.version', { version: Constants.expoConfig?.version ?? '' })}
          </Text>
        </View>
        <SectionHeader title={t('about.privacy')} />
        <RowGroup>
          {PRIVACY_TOPICS.map(({ topic, icon }) => (
            <View key={topic} accessible style={styles.topic}>
              <Icon name={icon} color="primary" />
              <View style={styles.topicTexts}>
                <Text variant="subtitleStrong">{t(`about.${topic}.title`)}</Text>
                <Text variant="caption" color="onSurfaceVariant">
                  {t(`about.${topic}.text`)}
                </Text>
              </View>
            </View>
          ))}
        </RowGroup>
        <Card style={styles.licenses}>
          <ListRow
            icon="code-slash-outline"
            label={t('about.licenses')}
            onPress={() => router.push('/licenses')}
          />
        </Card>
      </PageScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.lg },
  appIcon: { width: 88, height: 88, marginBottom: SPACE.sm, borderRadius: CORNER.sheet },
  topic: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  topicTexts: { flex: 1, gap: 2 },
  licenses: { marginTop: SPACE.lg },
});
