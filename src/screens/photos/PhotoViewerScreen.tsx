import type { ReactNode } from 'react';
import { QueryBoundary } from '@/components/common/QueryBoundary';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { definePrintPhotosQuery } from '@/hooks/photos/photoQueries';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { ScreenProps } from '@/navigation/types';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactNode {
  const {
    data: photos,
    isError,
    refetch,
  } = useDatabaseQuery(definePrintPhotosQuery(route.params.printJobId));
  const photoIds = photos?.length === 0 ? null : photos?.map(photo => photo.id);

  return (
    <QueryBoundary
      query={{ data: photoIds, isError, refetch }}
      recordName="photo"
      header={<ScreenHeader title="Photo" />}
    >
      {ids => <PhotoGallery photoIds={ids} initialPhotoId={route.params.photoId} />}
    </QueryBoundary>
  );
}
