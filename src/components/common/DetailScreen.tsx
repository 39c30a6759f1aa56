import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsWideDetailPane } from '@/hooks/useIsWideDetailPane';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE, SPACING } from '@/theme';
import { ActionMenu } from './ActionMenu';
import type { MenuAction } from './ActionSheet';
import { Button } from './Button';
import { DetailHeader } from './DetailHeader';
import { IconButton } from './IconButton';
import { Screen } from './Screen';
import { ScrollScreen } from './ScrollScreen';

interface DetailScreenProps {
  /** The record's type, for example `Spool`. */
  title: string;
  /** A `DetailHero`. */
  hero: ReactNode;
  /** The accessible name of the Edit button. */
  editLabel: string;
  onEdit: () => void;
  menuTitle: string;
  menuActions: readonly MenuAction[];
  /** For a detail that ends in a virtualised list, whose header is then `content`. */
  renderList?: (content: ReactNode) => ReactNode;
  children: ReactNode;
}

/** A record's detail. Edit and the menu are in the bar on a phone, and beside `hero` on a desktop. */
export function DetailScreen({
  title,
  hero,
  editLabel,
  onEdit,
  menuTitle,
  menuActions,
  renderList,
  children,
}: DetailScreenProps): ReactNode {
  const isWidePane = useIsWideDetailPane();

  const header = (
    <DetailHeader title={title}>
      <IconButton icon={Pencil} label={editLabel} onPress={onEdit} />
      <ActionMenu title={menuTitle} actions={menuActions} />
    </DetailHeader>
  );
  const content = (
    <>
      <View style={styles.heroRow}>
        <View style={styles.hero}>{hero}</View>
        {isWidePane && (
          <>
            <Button
              variant="secondary"
              icon={Pencil}
              label="Edit"
              aria-label={editLabel}
              onPress={onEdit}
              style={styles.editButton}
            />
            <ActionMenu variant="secondary" title={menuTitle} actions={menuActions} />
          </>
        )}
      </View>
      {children}
    </>
  );

  return renderList ? (
    <Screen header={header}>
      <View style={styles.list}>{renderList(content)}</View>
    </Screen>
  ) : (
    <ScrollScreen header={header}>{content}</ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heroRow: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  hero: { flex: 1 },
  editButton: { minHeight: MIN_TARGET_SIZE },
  list: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
