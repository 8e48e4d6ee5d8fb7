import { memo } from 'react';
import { View } from 'react-native';
import { useWords } from '../../context/WordsContext';
import { styleGroupsFor, toggleStyle } from '../../rules/garments';
import { showStyle } from '../../utils/showMeasurements';
import Chip from '../form/Chip';
import Field from '../form/Field';
import { layout } from '../layout';

/** All are optional, so a second tap takes a choice back. */
function StyleChips({ styleSet, value, onChange }) {
  const { t } = useWords();
  return styleGroupsFor(styleSet, value).map((group) => {
    const title = t(`styles.groups.${group.name}`);
    return (
      <Field key={group.name} label={title}>
        <View style={layout.chips}>
          {group.styles.map((style) => (
            <Chip
              key={style}
              role="checkbox"
              label={showStyle(t, style)}
              name={`${title}: ${showStyle(t, style)}`}
              isChosen={value.includes(style)}
              onPress={() => onChange(toggleStyle(value, group, style))}
            />
          ))}
        </View>
      </Field>
    );
  });
}

export default memo(StyleChips);
