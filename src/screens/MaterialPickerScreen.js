import {StyleSheet} from 'react-native';
import {QueryScreen} from '../components/feedback/QueryScreen';
import {EmptyState, NoResultsState} from '../components/feedback/states';
import {Button, TextButton} from '../components/layout/buttons';
import {GroupedList} from '../components/layout/lists';
import {StackScreen} from '../components/layout/Screen';
import {Search} from '../components/layout/Search';
import {MaterialRow} from '../components/materials/MaterialRow';
import {ROUTES} from '../constants/routes';
import {groupMaterials} from '../domain/materialList';
import {filterByQuery} from '../domain/text';
import {useRecordLimit} from '../hooks/useTier';
import {
  useCloseWithResult,
  useOpenForResult,
} from '../navigation/screenResults';
import {useGetMaterialsQuery} from '../store/recordsApi';

const PICKER_ROLES = {
  wax: {title: 'Choose a wax', emptyTitle: 'No wax yet', categories: ['wax']},
  fragrance: {
    title: 'Choose a fragrance',
    emptyTitle: 'No fragrance yet',
    categories: ['fragrance'],
  },
  item: {
    title: 'Choose an item',
    emptyTitle: 'No materials yet',
    categories: ['vessel', 'wick', 'packaging', 'other', 'wax', 'fragrance'],
  },
};

/** Closes with the chosen material, or with null for no fragrance. */
export function MaterialPickerScreen({route}) {
  const {role, selectedId} = route.params;
  const {title, emptyTitle, categories} = PICKER_ROLES[role];
  const materialsQuery = useGetMaterialsQuery();
  const closeWithResult = useCloseWithResult();
  const openForResult = useOpenForResult();
  const {runIfUnderLimit} = useRecordLimit('material');

  function addMaterial(name) {
    const params = {
      name,
      category: categories[0],
      isCategoryFixed: categories.length === 1,
    };
    runIfUnderLimit(() =>
      openForResult(ROUTES.materialForm, params, closeWithResult),
    );
  }

  function renderResults(query) {
    const groups = groupMaterials(
      filterByQuery(materialsQuery.data, query),
      categories,
    );
    if (groups.length === 0) {
      return (
        <NoResultsState
          message="Check the spelling, or add it to your library."
          action={{
            label: `Add “${query.trim()}”`,
            onPress: () => addMaterial(query.trim()),
          }}
        />
      );
    }
    return (
      <GroupedList
        groups={groups}
        renderRecord={material => (
          <MaterialRow
            material={material}
            isSelected={material.id === selectedId}
            onPress={() => closeWithResult(material)}
          />
        )}
      />
    );
  }

  function renderChoices(materials) {
    if (!materials.some(material => categories.includes(material.category))) {
      return (
        <EmptyState
          title={emptyTitle}
          message="Add one now. Your recipe stays as you left it."
        />
      );
    }
    return (
      <Search
        placeholder="Search name or supplier"
        renderResults={renderResults}
      />
    );
  }

  return (
    <QueryScreen
      title={title}
      subject="your materials"
      queries={[materialsQuery]}>
      {() => (
        <StackScreen
          title={title}
          actions={
            role === 'fragrance' && selectedId ? (
              <TextButton
                label="None"
                style={styles.noneButton}
                onPress={() => closeWithResult(null)}
              />
            ) : null
          }
          footer={
            <Button
              label="New material"
              icon="plus"
              onPress={() => addMaterial('')}
            />
          }>
          {renderChoices(materialsQuery.data)}
        </StackScreen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  noneButton: {paddingHorizontal: 10},
});
