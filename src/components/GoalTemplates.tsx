import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { addGoalTemplate, GOAL_TEMPLATES } from '@/store/templates';
import { SPACE } from '@/theme';

import { RowGroup } from './Card';
import { GoalBadge } from './GoalBadge';
import { Icon } from './Icon';
import { SectionHeader } from './SectionHeader';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Ready-made goals for an empty app. */
export function GoalTemplates() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <View>
      <SectionHeader title={t('templates.heading')} />
      <RowGroup dividerInset={68}>
        {GOAL_TEMPLATES.map((template) => {
          const title = t(`templates.goals.${template.name}`);
          const routineTitles = template.routines.map(({ name }) =>
            t(`templates.routines.${name}`),
          );
          return (
            <Touchable
              key={template.name}
              label={t('templates.add', { title })}
              onPress={() => dispatch(addGoalTemplate(template))}
              style={styles.row}
            >
              <GoalBadge icon={template.icon} color={template.color} />
              <View style={styles.texts}>
                <Text variant="bodyStrong">{title}</Text>
                <Text variant="caption" color="onSurfaceVariant">
                  {routineTitles.join(' · ')}
                </Text>
              </View>
              <Icon name="add-circle-outline" size="large" color="primary" />
            </Touchable>
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
