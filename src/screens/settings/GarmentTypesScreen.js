import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import TextField from '../../components/form/TextField';
import IconTile from '../../components/IconTile';
import { layout } from '../../components/layout';
import Loaded from '../../components/Loaded';
import MainButton from '../../components/MainButton';
import Page from '../../components/Page';
import Prompt from '../../components/Prompt';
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

function GarmentPrompt({ action, id, name = '', onClose }) {
  const { t } = useTranslation();
  const write = useWrite();
  const fields = useFields({ name });
  const isRemoval = action === 'remove';
  const label = t(`garments.${action}`);
  const save = () =>
    fields.trySave((typed) => write((tx) => WRITES[action](tx, id, typed)).then(onClose));
  return (
    <Prompt
      title={name ? `${label}: ${name}` : label}
      text={id && t('garments.pastIsKept')}
      hasField={!isRemoval}
      failure={fields.failure}
      confirm={{ label: isRemoval ? label : t('common.save'), danger: isRemoval, onPress: save }}
      onCancel={onClose}
    >
      {!isRemoval && <TextField label={t('customer.name')} autoFocus {...fields.field('name')} />}
    </Prompt>
  );
}

export default function GarmentTypesScreen() {
  const { t, i18n } = useTranslation();
  const lookup = useLookup(listGarmentTypes);
  const [asking, setAsking] = useState(null);

  function renderType({ id, name: stored }) {
    const name = showGarment(i18n.language, stored);
    const button = (action) => ({
      label: `${t(`garments.${action}`)}: ${name}`,
      onPress: () => setAsking({ action, id, name }),
    });
    return (
      <View key={id} style={layout.row}>
        <AppText style={layout.fill}>{name}</AppText>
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
          <ScrollView contentContainerStyle={layout.content}>
            <Card>{types.filter((type) => !type.isRemoved).map(renderType)}</Card>
          </ScrollView>
        )}
      </Loaded>
      {asking && <GarmentPrompt {...asking} onClose={() => setAsking(null)} />}
    </Page>
  );
}
