import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {v4 as createUuid} from 'uuid';
import {MAX_RECIPE_ITEMS} from '../../constants/limits';
import {ROUTES} from '../../constants/routes';
import {describeCostPerUnit} from '../../domain/descriptions';
import {isMaterialUsable} from '../../domain/recipeMaterials';
import {getBaseUnit} from '../../domain/units';
import {useFormContext} from '../../hooks/useForm';
import {useOpenForResult} from '../../navigation/screenResults';
import {CATEGORY_STYLES} from '../../theme/tokens';
import {FieldMessage} from '../forms/FieldFrame';
import {AppIcon} from '../layout/AppIcon';
import {Badge} from '../layout/Badge';
import {IconButton} from '../layout/buttons';
import {RowCard} from '../layout/Card';
import {IconTile, ListRow} from '../layout/ListRow';
import {SectionHeader} from '../layout/SectionHeader';

function ItemRow({item, material, formatter, ...rowProps}) {
  const isUsable = isMaterialUsable(material, item.baseUnit);
  const {cost, unitLabel} = isUsable
    ? describeCostPerUnit(material, formatter)
    : {};
  const quantity =
    item.baseUnit === 'g'
      ? formatter.formatEnteredWeight(item.qtyPerCandle)
      : `× ${formatter.formatNumber(item.qtyPerCandle)}`;
  return (
    <ListRow
      leading={<IconTile {...CATEGORY_STYLES[material?.category ?? 'other']} />}
      title={material?.name ?? 'Missing material'}
      subtitle={isUsable && `${cost} ${unitLabel}`}
      value={quantity}
      {...rowProps}>
      {!isUsable && <Badge label="Replace or remove" tone="red" />}
    </ListRow>
  );
}

function MoveButtons({name, index, itemCount, onMove}) {
  return (
    <View style={styles.moveButtons}>
      <IconButton
        label={`Move ${name} up`}
        icon="arrow-up"
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        label={`Move ${name} down`}
        icon="arrow-down"
        isDisabled={index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}

export function RecipeItemList({materialsById}) {
  const {values, formatter, isReadOnly, setValues} = useFormContext();
  const openForResult = useOpenForResult();
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const {items} = values;
  const canReorder = items.length > 1 && !isReadOnly;
  const isReordering = canReorder && isReorderRequested;

  function changeItems(getItems) {
    setValues(current => ({...current, items: getItems(current.items)}));
  }

  /** A piece starts at one per candle. A weight has no sensible default, so its form opens. */
  function addItem(material) {
    const item = {
      id: createUuid(),
      materialId: material.id,
      baseUnit: getBaseUnit(material.unit),
      qtyPerCandle: null,
    };
    const appendItem = newItem => changeItems(current => [...current, newItem]);
    if (item.baseUnit === 'piece') {
      appendItem({...item, qtyPerCandle: '1'});
    } else {
      openForResult(ROUTES.recipeItemForm, {item, isNew: true}, appendItem);
    }
  }

  /** The item form closes with the edited item, or with null to remove it. */
  function editItem(item) {
    openForResult(ROUTES.recipeItemForm, {item}, editedItem =>
      changeItems(current =>
        current
          .map(entry => (entry.id === item.id ? editedItem : entry))
          .filter(Boolean),
      ),
    );
  }

  function moveItem(item, targetIndex) {
    changeItems(current => {
      const others = current.filter(entry => entry.id !== item.id);
      return [
        ...others.slice(0, targetIndex),
        item,
        ...others.slice(targetIndex),
      ];
    });
  }

  function getRowProps(item, index) {
    if (isReordering) {
      const name = materialsById.get(item.materialId)?.name ?? 'item';
      const onMove = targetIndex => moveItem(item, targetIndex);
      return {
        value: null,
        trailing: (
          <MoveButtons
            name={name}
            index={index}
            itemCount={items.length}
            onMove={onMove}
          />
        ),
      };
    }
    return isReadOnly
      ? {}
      : {trailingIcon: 'chevron-right', onPress: () => editItem(item)};
  }

  return (
    <View>
      <SectionHeader
        title="Items per candle"
        action={
          canReorder && {
            label: isReordering ? 'Done' : 'Reorder',
            onPress: () => setIsReorderRequested(!isReordering),
          }
        }
      />
      <RowCard>
        {items.map((item, index) => (
          <ItemRow
            key={item.id}
            item={item}
            material={materialsById.get(item.materialId)}
            formatter={formatter}
            {...getRowProps(item, index)}
          />
        ))}
        {!isReadOnly && items.length < MAX_RECIPE_ITEMS && (
          <ListRow
            leading={<AppIcon name="plus" color="accentText" />}
            title="Add item"
            titleColor="accentText"
            onPress={() =>
              openForResult(ROUTES.materialPicker, {role: 'item'}, addItem)
            }
          />
        )}
      </RowCard>
      {items.length === 0 && (
        <FieldMessage hint="The vessel, wick, label and anything else one candle uses." />
      )}
      {items.length === MAX_RECIPE_ITEMS && (
        <FieldMessage
          hint={`A recipe holds up to ${MAX_RECIPE_ITEMS} items.`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  moveButtons: {flexDirection: 'row', marginVertical: -2, marginRight: -10},
});
