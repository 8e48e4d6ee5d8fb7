import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import FieldsPrompt from '../../components/form/FieldsPrompt';
import TextField from '../../components/form/TextField';
import IconTile from '../../components/IconTile';
import { GUTTER, layout } from '../../components/layout';
import Loaded from '../../components/Loaded';
import MainButton from '../../components/MainButton';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import PagedList from '../../components/PagedList';
import { GARMENT_PRESETS } from '../../constants/garments';
import { space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { useFields } from '../../hooks/useFields';
import { useLookup } from '../../hooks/useLookup';
import { useWrite } from '../../hooks/useWrite';
import {
  addGarmentType,
  listGarmentTypes,
  removeGarmentType,
  renameGarmentType,
} from '../../services/register/garmentTypes';
import { showGarment } from '../../utils/show';

const WRITES = {
  add: (tx, id, typed) => addGarmentType(tx, typed),
  rename: renameGarmentType,
  remove: removeGarmentType,
};

/** A type that has just been added is then in sight. */
function ownFirst(types) {
  const isOwn = (type) => !GARMENT_PRESETS.some(({ id }) => id === type.id);
  return [...types.filter(isOwn).reverse(), ...types.filter((type) => !isOwn(type))];
}

function GarmentPrompt({ action, id, name = '', onClose }) {
  const { t, language } = useWords();
  const write = useWrite();
  const fields = useFields({ name });
  const isRemoval = action === 'remove';
  const label = t(`garments.${action}`);
  return (
    <FieldsPrompt
      fields={fields}
      title={name ? `${label}: ${name}` : label}
      text={id && t('garments.pastIsKept')}
      hasField={!isRemoval}
      danger={isRemoval}
      label={isRemoval ? label : t('common.save')}
      save={(typed) => write((tx) => WRITES[action](tx, id, typed, language))}
      onClose={onClose}
    >
      {!isRemoval && <TextField label={t('customer.name')} autoFocus {...fields.field('name')} />}
    </FieldsPrompt>
  );
}

export default function GarmentTypesScreen({ navigation }) {
  const { t, language } = useWords();
  const lookup = useLookup(listGarmentTypes);
  const [asking, setAsking] = useState(null);

  function renderItem({ item: { id, name: stored } }) {
    const name = showGarment(language, stored);
    const button = (action, onPress = () => setAsking({ action, id, name })) => ({
      label: `${t(`garments.${action}`)}: ${name}`,
      onPress,
    });
    return (
      <View style={[layout.listRow, styles.row]}>
        <AppText style={layout.fill}>{name}</AppText>
        <IconTile
          icon="resize-outline"
          {...button('fields', () => navigation.navigate('GarmentFields', { id }))}
        />
        <IconTile icon="create-outline" {...button('rename')} />
        <IconTile icon="trash-outline" {...button('remove')} />
      </View>
    );
  }

  return (
    <Page
      title={t('settings.garmentTypes')}
      footer={
        <MainButton
          icon="add"
          label={t('garments.add')}
          onPress={() => setAsking({ action: 'add' })}
        />
      }
    >
      <Loaded lookup={lookup}>
        {(types) => (
          <PagedList
            data={ownFirst(types.filter((type) => !type.isRemoved))}
            renderItem={renderItem}
            ListHeaderComponent={<View style={styles.top} />}
            ListEmptyComponent={<Notice icon="shirt-outline" title={t('garments.none')} />}
          />
        )}
      </Loaded>
      {asking && <GarmentPrompt {...asking} onClose={() => setAsking(null)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { height: GUTTER },
  row: { gap: space.xs, paddingVertical: space.sm, paddingStart: space.md },
});
