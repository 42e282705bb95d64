import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { FormSection } from '@/components/form/FormSection';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { GOAL_ICONS, type GoalDraft } from '@/lib/domain/goal-schema';
import { CORNER, SPACE, useGoalColors, useTheme } from '@/theme';
import { getGoalColors, GOAL_COLORS } from '@/theme/goal-colors';

export function ColorField() {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { field } = useController<GoalDraft, 'color'>({ name: 'color' });

  return (
    <ChoiceGrid title={t('goalEditor.color')}>
      {GOAL_COLORS.map(({ name, light }) => {
        const isSelected = field.value.toUpperCase() === light;
        return (
          <Touchable
            key={name}
            role="radio"
            label={t(`goalEditor.colors.${name}`)}
            aria-checked={isSelected}
            onPress={() => field.onChange(light)}
            style={[styles.cell, styles.colorCell]}
          >
            <View style={[styles.swatch, { backgroundColor: getGoalColors(light, isDark).accent }]}>
              {isSelected && <Icon name="checkmark" color="onPrimary" />}
            </View>
          </Touchable>
        );
      })}
    </ChoiceGrid>
  );
}

export function IconField() {
  const { t } = useTranslation();
  const { field } = useController<GoalDraft, 'icon'>({ name: 'icon' });
  const { accent, container } = useGoalColors(useWatch<GoalDraft, 'color'>({ name: 'color' }));

  return (
    <ChoiceGrid title={t('goalEditor.icon')}>
      {GOAL_ICONS.map((icon) => {
        const isSelected = field.value === icon;
        return (
          <Touchable
            key={icon}
            role="radio"
            label={t(`goalEditor.icons.${icon}`)}
            aria-checked={isSelected}
            onPress={() => field.onChange(icon)}
            style={[styles.cell, styles.iconCell]}
          >
            <View
              style={[
                styles.tile,
                isSelected && { backgroundColor: container, borderColor: accent },
              ]}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size="large"
                color="onSurfaceVariant"
                tint={isSelected ? accent : undefined}
              />
            </View>
          </Touchable>
        );
      })}
    </ChoiceGrid>
  );
}

function ChoiceGrid({ title, children }: { title: string; children: ReactNode }) {
  return (
    <FormSection>
      <SectionHeader title={title} />
      <Card>
        <View role="radiogroup" aria-label={title} style={styles.grid}>
          {children}
        </View>
      </Card>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.sm },
  cell: { height: 50, alignItems: 'center', justifyContent: 'center' },
  colorCell: { width: '20%' },
  iconCell: { width: '16.66%' },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.pill,
  },
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.card,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
});
