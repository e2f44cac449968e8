import {useState} from 'react';
import {
  EmptyState,
  hasQueryData,
  QueryState,
} from '../components/feedback/states';
import {HeaderMenu} from '../components/layout/HeaderMenu';
import {TabScreen} from '../components/layout/Screen';
import {MaterialLibrary} from '../components/materials/MaterialLibrary';
import {ROUTES} from '../constants/routes';
import {useRecordLimit} from '../hooks/useTier';
import {useGetMaterialsQuery} from '../store/recordsApi';

const SORT_LABELS = {
  name: 'Name',
  cost: 'Lowest cost',
  updated: 'Last changed',
};

export function MaterialsScreen({navigation}) {
  const query = useGetMaterialsQuery();
  const {isReadOnly, runIfUnderLimit} = useRecordLimit('material');
  const [sortOrder, setSortOrder] = useState('name');
  const [category, setCategory] = useState('all');

  const addAction = {
    label: 'Add material',
    icon: 'plus',
    onPress: () =>
      runIfUnderLimit(() =>
        navigation.navigate(
          ROUTES.materialForm,
          category === 'all' ? {} : {category},
        ),
      ),
  };
  const sortItems = Object.entries(SORT_LABELS).map(([value, label]) => ({
    label,
    isSelected: value === sortOrder,
    onPress: () => setSortOrder(value),
  }));

  if (!hasQueryData(query)) {
    return (
      <TabScreen title="Materials">
        <QueryState query={query} subject="your materials" />
      </TabScreen>
    );
  }
  if (query.data.length === 0) {
    return (
      <TabScreen title="Materials">
        <EmptyState
          title="Add your first material"
          message="Enter what you paid and how much came in the package. Pourbook works out the cost per gram or piece."
          action={addAction}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Materials"
      actions={
        <HeaderMenu label="Sort materials" icon="sort" items={sortItems} />
      }
      addAction={addAction}>
      <MaterialLibrary
        materials={query.data}
        sortOrder={sortOrder}
        category={category}
        isReadOnly={isReadOnly}
        onCategoryChange={setCategory}
      />
    </TabScreen>
  );
}
