import { useState } from 'react';
import { useWords } from '../../context/WordsContext';
import { findGarment, garmentsLike } from '../../rules/garments';
import { showGarment } from '../../utils/show';
import QuietButton from '../QuietButton';
import Chips from './Chips';

/** The garments that match what is typed, a few at first. `onChoose` gets a name as it is shown. */
export default function GarmentChips({ types, typed, atFirst, onChoose }) {
  const { t, language } = useWords();
  const [limit, setLimit] = useState(atFirst);
  const [typedBefore] = useState(typed);
  const chosen = findGarment(types, typed);
  const matching = chosen || typed === typedBefore ? types : garmentsLike(types, typed);
  const options = matching
    .filter((type, index) => index < limit || type === chosen)
    .map(({ name }) => showGarment(language, name))
    .map((label) => ({ value: label, label }));
  return (
    <>
      {options.length > 0 && (
        <Chips
          label={t('settings.garmentTypes')}
          options={options}
          value={chosen && showGarment(language, chosen.name)}
          onChange={onChoose}
        />
      )}
      {matching.length > options.length && (
        <QuietButton
          icon="chevron-down"
          label={t('common.more')}
          name={`${t('common.more')}: ${t('settings.garmentTypes')}`}
          onPress={() => setLimit(limit + 20)}
        />
      )}
    </>
  );
}
