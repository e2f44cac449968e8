import {QueryScreen} from '../components/feedback/QueryScreen';
import {MaterialForm} from '../components/materials/MaterialForm';
import {useFirstResult} from '../hooks/useFirstResult';
import {useGetMaterialsQuery} from '../store/recordsApi';

export function MaterialFormScreen({route}) {
  const {materialId, isCopy, name, category, isCategoryFixed} = route.params;
  const materialsQuery = useFirstResult(useGetMaterialsQuery());
  const source = materialsQuery.data?.find(
    material => material.id === materialId,
  );
  const queries = materialId
    ? [materialsQuery, {data: source ?? null}]
    : [materialsQuery];
  return (
    <QueryScreen
      isModal
      title="Material"
      subject="this material"
      queries={queries}>
      {() => (
        <MaterialForm
          source={source}
          isCopy={isCopy}
          defaults={{name, category}}
          isCategoryFixed={isCategoryFixed}
          materials={materialsQuery.data}
        />
      )}
    </QueryScreen>
  );
}
