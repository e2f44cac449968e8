import {
  FlatList,
  ScrollView,
  SectionList,
  StyleSheet,
  View,
} from 'react-native';
import {SPACING} from '../../theme/tokens';
import {RowCardSegment} from './Card';
import {SectionHeader} from './SectionHeader';

// The last row scrolls clear of the floating add button.
const ADD_BUTTON_CLEARANCE = 104;

const KEYBOARD_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
};
const WINDOW_PROPS = {initialNumToRender: 12, windowSize: 5};

export function ScrollContent(props) {
  return (
    <ScrollView
      {...KEYBOARD_PROPS}
      contentContainerStyle={styles.scrollContent}
      {...props}
    />
  );
}

function CardGap() {
  return <View style={styles.gap} />;
}

/** A virtualized list of separate cards. */
export function CardList(props) {
  return (
    <FlatList
      {...KEYBOARD_PROPS}
      {...WINDOW_PROPS}
      ItemSeparatorComponent={CardGap}
      contentContainerStyle={styles.listContent}
      {...props}
    />
  );
}

/**
 * A virtualized list of `{title, records}` groups. A group's rows share one card,
 * unless `hasSeparateCards`.
 */
export function GroupedList({
  groups,
  renderRecord,
  hasSeparateCards = false,
  ...props
}) {
  const sections = groups.map(({title, records}) => ({
    key: title ?? 'untitled',
    title,
    data: records,
  }));
  return (
    <SectionList
      {...KEYBOARD_PROPS}
      {...WINDOW_PROPS}
      sections={sections}
      stickySectionHeadersEnabled={false}
      keyExtractor={record => record.id}
      ItemSeparatorComponent={hasSeparateCards ? CardGap : undefined}
      contentContainerStyle={styles.listContent}
      renderSectionHeader={({section}) =>
        section.title ? <SectionHeader title={section.title} /> : null
      }
      renderItem={({item, index, section}) => (
        <RowCardSegment
          index={hasSeparateCards ? 0 : index}
          rowCount={hasSeparateCards ? 1 : section.data.length}>
          {renderRecord(item)}
        </RowCardSegment>
      )}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollContent: {
    flexGrow: 1,
    paddingHorizontal: SPACING.edge,
    paddingTop: 4,
    paddingBottom: 24,
  },
  listContent: {
    flexGrow: 1,
    paddingHorizontal: SPACING.edge,
    paddingTop: 4,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  gap: {height: SPACING.gap},
});
