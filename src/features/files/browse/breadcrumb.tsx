import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Folder from 'lucide-react-native/icons/folder';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../../theme/metrics';
import { maxFontScales } from '../../../theme/typography';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { useIsNarrow } from '../../../ui/use-is-narrow';
import { TOP_LEVEL_NAME } from '../folder-tree';
import { openLocation, type FileLocation } from './use-file-location';

const TOP_LEVEL = { id: undefined, name: TOP_LEVEL_NAME };
const CHEVRON_SIZE = 16;
const NAME_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: maxFontScales.compact };

/** The open folder and its parent are truncated to fit, so the way up is always visible. Other ancestors scroll. */
export function Breadcrumb({ path }: Pick<FileLocation, 'path'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [visibleWidth, setVisibleWidth] = useState<number>();
  const locations = [TOP_LEVEL, ...path];
  const parent = locations.at(-2);
  // A narrow screen would truncate the parent's name to a few letters.
  const isNarrow = useIsNarrow();

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setVisibleWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {locations.slice(0, -2).map(({ id, name }) => (
        <AncestorButton key={id ?? name} id={id} name={name} />
      ))}
      <View style={[styles.row, { maxWidth: visibleWidth }]}>
        {parent && <AncestorButton id={parent.id} name={parent.name} isIconOnly={isNarrow} />}
        <Text role="heading" variant="headline" style={styles.name} {...NAME_PROPS}>
          {(path.at(-1) ?? TOP_LEVEL).name}
        </Text>
      </View>
    </ScrollView>
  );
}

function AncestorButton({ id, name, isIconOnly }: { id?: string; name: string; isIconOnly?: boolean }): ReactNode {
  return (
    <Pressable
      aria-label={name}
      onPress={() => openLocation(id)}
      style={[styles.row, isIconOnly ? styles.ancestorIcon : styles.ancestor]}
    >
      {isIconOnly ? (
        <Icon icon={Folder} color="textTertiary" />
      ) : (
        <Text color="textTertiary" style={styles.name} {...NAME_PROPS}>
          {name}
        </Text>
      )}
      <Icon icon={ChevronRight} size={CHEVRON_SIZE} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  // The parent's name shrinks before that of the open folder.
  ancestor: { minWidth: sizes.touchTarget + CHEVRON_SIZE, flexShrink: 10_000 },
  ancestorIcon: { width: sizes.touchTarget, justifyContent: 'flex-end', gap: spacing.xs },
  name: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
