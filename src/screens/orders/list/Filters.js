import { memo } from 'react';
import { View } from 'react-native';
import Chips from '../../../components/form/Chips';
import Toggle from '../../../components/form/Toggle';
import IconTile from '../../../components/IconTile';
import { layout } from '../../../components/layout';
import { useWords } from '../../../context/WordsContext';

const FILTERS = ['all', 'pending', 'done'];

// What is still in the shop is read from the oldest on, and history from the most recent back.
export const filtered = (filter) => ({
  filter,
  latestFirst: filter === 'all' || filter === 'done',
});

/** `onChange` gets the changes to the list's view. */
function Filters({ filter, latestFirst, onChange }) {
  const { t } = useWords();
  return (
    <>
      <View style={layout.ends}>
        <Chips
          label={t('order.status')}
          options={FILTERS.map((value) => ({ value, label: t(`orders.filters.${value}`) }))}
          value={filter === 'ready' ? 'done' : filter}
          onChange={(value) => onChange(filtered(value))}
        />
        <IconTile
          repeatable
          icon={latestFirst ? 'arrow-down' : 'arrow-up'}
          label={t(latestFirst ? 'orders.latestFirst' : 'orders.earliestFirst')}
          onPress={() => onChange({ latestFirst: !latestFirst })}
        />
      </View>
      {(filter === 'done' || filter === 'ready') && (
        <Toggle
          label={t('orders.filters.ready')}
          value={filter === 'ready'}
          onChange={(isOn) => onChange(filtered(isOn ? 'ready' : 'done'))}
        />
      )}
    </>
  );
}

export default memo(Filters);
