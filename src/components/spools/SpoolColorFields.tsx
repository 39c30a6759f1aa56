import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Section } from '@/components/common/Section';
import { SpoolGauge } from '@/components/common/SpoolGauge';
import { TextField } from '@/components/form/TextField';
import type { EditorForm } from '@/components/form/useEditorForm';
import { MAX_EXTRA_COLOR_COUNT } from '@/domain/records/spool';
import { FILAMENT_COLORS, type FilamentColor } from '@/domain/spools/filamentColors';
import { SPACING, useTheme } from '@/theme';
import { ColorPalette } from './ColorPalette';
import { colorHexInputSchema, type SpoolFormInput, type SpoolFormValues } from './spoolFormSchema';

const SET_OPTIONS = { shouldDirty: true, shouldTouch: true, shouldValidate: true };

interface SpoolColorFieldsProps {
  form: EditorForm<SpoolFormInput, SpoolFormValues>;
}

/** The colour's name and up to four hexes. The palette fills the hex that was focused last. */
export function SpoolColorFields({ form }: SpoolColorFieldsProps): ReactNode {
  const { control } = form;
  const placeholderHex = useTheme().colors.border;
  const { fields, append, remove } = useFieldArray({ control, name: 'colors' });
  const [activeIndex, setActiveIndex] = useState(0);
  const hexes = useWatch({ control, name: 'colors' }).map(
    ({ hex }) => colorHexInputSchema.safeParse(hex).data,
  );
  const [colorHex = placeholderHex, ...extraColorHexes] = hexes.filter(hex => hex !== undefined);

  function selectColor({ name, hex }: FilamentColor): void {
    form.setValue(`colors.${activeIndex}.hex`, hex, SET_OPTIONS);
    const currentName = form.getValues('colorName');
    const isTypedName =
      currentName !== '' && FILAMENT_COLORS.every(color => color.name !== currentName);
    if (activeIndex === 0 && !isTypedName) {
      form.setValue('colorName', name, SET_OPTIONS);
    }
  }

  function addColor(): void {
    append({ hex: '' }, { shouldFocus: false });
    setActiveIndex(fields.length);
  }

  function removeColor(index: number): void {
    remove(index);
    setActiveIndex(0);
  }

  const canAddColor = fields.length <= MAX_EXTRA_COLOR_COUNT;

  return (
    <Section
      title="Colour"
      action={canAddColor ? { label: 'Add colour', onPress: addColor } : undefined}
    >
      <Card>
        <ColorPalette
          label={activeIndex === 0 ? 'Palette' : `Palette for colour ${activeIndex + 1}`}
          selectedHex={hexes[activeIndex]}
          onSelect={selectColor}
        />
        <View style={styles.row}>
          <SpoolGauge spool={{ colorHex, extraColorHexes }} size={56} />
          <View style={styles.field}>
            <TextField control={control} name="colorName" label="Colour name" />
          </View>
        </View>
        {fields.map((field, index) => (
          <View key={field.id} style={styles.row}>
            <View style={styles.field}>
              <TextField
                control={control}
                name={`colors.${index}.hex`}
                label={index === 0 ? 'Colour hex' : `Colour ${index + 1} hex`}
                placeholder="#RRGGBB"
                autoCapitalize="characters"
                autoCorrect={false}
                onFocus={() => setActiveIndex(index)}
              />
            </View>
            {index > 0 && (
              <IconButton
                icon={X}
                variant="muted"
                label={`Remove colour ${index + 1}`}
                onPress={() => removeColor(index)}
                style={styles.removeButton}
              />
            )}
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  field: { flex: 1 },
  removeButton: { marginTop: SPACING.xs },
});
