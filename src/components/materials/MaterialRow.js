import {CATEGORIES} from '../../constants/materials';
import {describeCostPerUnit, describePackage} from '../../domain/descriptions';
import {useFormatter} from '../../hooks/useFormatter';
import {CATEGORY_STYLES} from '../../theme/tokens';
import {Badge} from '../layout/Badge';
import {IconTile, ListRow} from '../layout/ListRow';

export function MaterialRow({
  material,
  isReadOnly = false,
  isSelected = false,
  onPress,
}) {
  const formatter = useFormatter();
  const {cost, unitLabel} = describeCostPerUnit(material, formatter);
  return (
    <ListRow
      aria-selected={isSelected}
      leading={<IconTile {...CATEGORY_STYLES[material.category]} />}
      title={material.name}
      subtitle={`${CATEGORIES[material.category].label} · ${describePackage(material, formatter)}`}
      value={cost}
      valueCaption={unitLabel}
      trailingIcon={isSelected ? 'check' : undefined}
      onPress={onPress}>
      {isReadOnly && <Badge label="Read-only" tone="gray" />}
    </ListRow>
  );
}
