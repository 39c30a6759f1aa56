import { useCallback, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { PhotoField } from '@/components/photos/PhotoField';
import type { PrintForm } from './printForm';

interface PhotosSectionProps {
  form: PrintForm;
}

export function PhotosSection({ form: { control, setValue } }: PhotosSectionProps): ReactNode {
  const { field } = useController({ control, name: 'photos' });
  const setIsImporting = useCallback(
    (isImporting: boolean) => setValue('isImportingPhotos', isImporting),
    [setValue],
  );

  return (
    <PhotoField value={field.value} onChange={field.onChange} onImportingChange={setIsImporting} />
  );
}
