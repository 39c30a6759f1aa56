import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import type { EditorForm } from '@/components/form/useEditorForm';
import type { Material } from '@/domain/records/spool';
import { findMaterial } from '@/domain/spools/materialNames';
import type { SpoolFormInput, SpoolFormValues } from './spoolFormSchema';

/** Returns the material that `variant` names, if that is not `material`. */
function findOtherMaterial(variant: string, material: Material): Material | null {
  const namedMaterial = findMaterial(variant);
  return namedMaterial === material ? null : namedMaterial;
}

interface VariantFieldProps {
  form: EditorForm<SpoolFormInput, SpoolFormValues>;
  suggestions: readonly string[];
}

/** While blank, it suggests only the variants of the chosen material. */
export function VariantField({ form: { control }, suggestions }: VariantFieldProps): ReactNode {
  const [material, variant] = useWatch({ control, name: ['material', 'materialVariant'] });
  const otherMaterial = findOtherMaterial(variant, material);

  return (
    <TextField
      control={control}
      name="materialVariant"
      label="Variant"
      placeholder="Optional, such as PETG-CF"
      autoCorrect={false}
      hint={
        otherMaterial ? `This looks like ${otherMaterial}, but ${material} is chosen.` : undefined
      }
      suggestions={suggestions.filter(
        suggestion => variant !== '' || findOtherMaterial(suggestion, material) === null,
      )}
    />
  );
}
