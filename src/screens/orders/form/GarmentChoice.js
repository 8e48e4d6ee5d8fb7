import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import GarmentChips from '../../../components/form/GarmentChips';
import TextField from '../../../components/form/TextField';
import Icon from '../../../components/Icon';
import { layout } from '../../../components/layout';
import Touch from '../../../components/Touch';
import { palette, space } from '../../../constants/theme';
import { useWords } from '../../../context/WordsContext';

const GARMENTS_AT_FIRST = 6;

/**
 * A text box with chips until a garment is chosen, and then its name. `measured` stands beside
 * that, and says which measurements the line has.
 */
function GarmentChoice({ types, measured, isMeasured, onMeasured, ...garment }) {
  const { t } = useWords();
  const [isTyping, setTyping] = useState(false);
  const isChoosing = isTyping || !garment.value || garment.problem;

  const changeBy = (isTyped) => (name) => {
    setTyping(isTyped);
    garment.onChange(name);
  };

  return (
    <>
      {isChoosing && (
        <>
          <TextField
            label={t('order.garment')}
            placeholder={t('order.garmentHint')}
            {...garment}
            onChange={changeBy(true)}
          />
          <GarmentChips
            types={types.filter(({ isRemoved }) => !isRemoved)}
            typed={garment.value}
            atFirst={GARMENTS_AT_FIRST}
            onChoose={changeBy(false)}
          />
        </>
      )}
      <View style={layout.ends}>
        {!isChoosing && (
          <Touch
            label={`${t('order.garment')}: ${garment.value}`}
            onPress={() => setTyping(true)}
            style={[layout.row, styles.part]}
          >
            <AppText variant="strong">{garment.value}</AppText>
            <Icon name="chevron-down" size={16} />
          </Touch>
        )}
        {measured && (
          <Touch
            label={measured}
            onPress={onMeasured}
            style={[layout.row, styles.part, !isChoosing && styles.beside]}
          >
            <Icon name={isMeasured ? 'checkmark-circle' : 'resize-outline'} size={16} />
            <AppText variant="badge" color={palette.brand}>
              {measured}
            </AppText>
          </Touch>
        )}
      </View>
    </>
  );
}

export default memo(GarmentChoice);

const styles = StyleSheet.create({
  part: { flexShrink: 1, gap: space.xs },
  // Its words wrap before it takes a row of its own, which would push the days out of view.
  beside: { flexBasis: 148, flexGrow: 1, justifyContent: 'flex-end' },
});
