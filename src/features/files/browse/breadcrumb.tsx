import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../theme/metrics';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { TOP_LEVEL_NAME } from '../folder-tree';
import { openLocation, type FileLocation } from './use-file-location';

const TOP_LEVEL = { id: undefined, name: TOP_LEVEL_NAME };

/** A long path scrolls sideways and rests at its end. */
export function Breadcrumb({ path }: Pick<FileLocation, 'path'>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const ancestors = [TOP_LEVEL, ...path].slice(0, -1);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {ancestors.map(({ id, name }) => (
        <Fragment key={id ?? name}>
          <Pressable onPress={() => openLocation(id)} style={styles.ancestor}>
            <Text color="textTertiary" style={styles.name}>
              {name}
            </Text>
          </Pressable>
          <Icon icon={ChevronRight} size={16} />
        </Fragment>
      ))}
      <Text role="heading" variant="headline" style={styles.name}>
        {(path.at(-1) ?? TOP_LEVEL).name}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: sizes.touchTarget, alignItems: 'center' },
  ancestor: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  name: { paddingHorizontal: spacing.xs },
});
