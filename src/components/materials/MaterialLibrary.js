import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {CATEGORIES} from '../../constants/materials';
import {ROUTES} from '../../constants/routes';
import {groupMaterials, sortMaterials} from '../../domain/materialList';
import {filterByQuery} from '../../domain/text';
import {useDeleteMaterial} from '../../hooks/useDeleteMaterial';
import {NoResultsState} from '../feedback/states';
import {FilterChips} from '../layout/Chips';
import {GroupedList} from '../layout/lists';
import {Search} from '../layout/Search';
import {SwipeToDelete} from '../layout/SwipeToDelete';
import {FreeUsage} from '../tier/FreeTierNotices';
import {MaterialRow} from './MaterialRow';

const CATEGORY_FILTERS = [
  {value: 'all', label: 'All'},
  ...Object.entries(CATEGORIES).map(([value, {groupLabel}]) => ({
    value,
    label: groupLabel,
  })),
];

const LibraryRow = memo(function LibraryRow({material, isReadOnly, onDelete}) {
  const navigation = useNavigation();
  return (
    <SwipeToDelete name={material.name} onDelete={() => onDelete(material)}>
      <MaterialRow
        material={material}
        isReadOnly={isReadOnly}
        onPress={() =>
          navigation.navigate(ROUTES.materialForm, {materialId: material.id})
        }
      />
    </SwipeToDelete>
  );
});

/** The searchable list of a library that has at least one material. */
export function MaterialLibrary({
  materials,
  sortOrder,
  category,
  isReadOnly,
  onCategoryChange,
}) {
  const deleteMaterial = useDeleteMaterial();
  const sortedMaterials = useMemo(
    () => sortMaterials(materials, sortOrder),
    [materials, sortOrder],
  );

  function renderResults(query, clearQuery) {
    const groups = groupMaterials(
      filterByQuery(sortedMaterials, query),
      category === 'all' ? undefined : [category],
    );
    if (groups.length === 0) {
      const clearFilters = () => {
        clearQuery();
        onCategoryChange('all');
      };
      return (
        <NoResultsState
          message={
            query.trim()
              ? 'No material here has that name or supplier.'
              : 'You have nothing in this category yet.'
          }
          action={{label: 'Show all materials', onPress: clearFilters}}
        />
      );
    }
    return (
      <GroupedList
        key={`${category}:${sortOrder}`}
        groups={groups}
        ListHeaderComponent={
          <FreeUsage type="material" recordCount={materials.length} />
        }
        renderRecord={material => (
          <LibraryRow
            material={material}
            isReadOnly={isReadOnly(material.id)}
            onDelete={deleteMaterial}
          />
        )}
      />
    );
  }

  return (
    <Search
      placeholder="Search name or supplier"
      filters={
        <FilterChips
          label="Category"
          options={CATEGORY_FILTERS}
          value={category}
          onChange={onCategoryChange}
        />
      }
      renderResults={renderResults}
    />
  );
}
