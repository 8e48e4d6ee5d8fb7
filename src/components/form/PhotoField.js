import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { palette } from '../../constants/theme';
import { asProblem } from '../../rules/problems';
import { choosePhoto, recoverPhoto, takePhoto } from '../../services/device/camera';
import { openSystemSettings } from '../../services/device/system';
import { PHOTO_FOLDER } from '../../services/register/photos';
import { layout } from '../layout';
import Photo from '../Photo';
import QuietButton from '../QuietButton';
import Field from './Field';

/** Edits a form's `photoUri`. Until Save, the form's draft is what owns a new photo. */
export default function PhotoField({ form, label }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [problem, setProblem] = useState(null);
  const { photoUri } = form.values;

  const attach = (picking) =>
    form.waitFor(
      picking.then(
        (name) => {
          setProblem(null);
          return name && { photoUri: name };
        },
        (error) => setProblem(asProblem(error, 'photoFailed')),
      ),
    );

  // Android may kill the app while the camera is open, so the draft is stored first.
  const pickWith = (pick) => attach(form.keepDraft().then(() => pick(PHOTO_FOLDER)));

  const recover = useEffectEvent(() => {
    if (form.wasRestored && navigation.isFocused()) attach(recoverPhoto(PHOTO_FOLDER));
  });
  useEffect(() => {
    recover();
  }, []);

  return (
    <Field label={label} problem={problem}>
      {photoUri && (
        <View style={layout.row}>
          <Photo name={photoUri} label={label} size={96} />
          <QuietButton
            label={t('photo.remove')}
            color={palette.danger}
            onPress={() => form.change({ photoUri: null })}
          />
        </View>
      )}
      <View style={layout.wrap}>
        <QuietButton
          tinted
          icon="camera-outline"
          label={t('photo.take')}
          onPress={() => pickWith(takePhoto)}
        />
        <QuietButton
          tinted
          icon="images-outline"
          label={t('photo.choose')}
          onPress={() => pickWith(choosePhoto)}
        />
      </View>
      {problem?.code === 'cameraDenied' && openSystemSettings && (
        <QuietButton
          icon="settings-outline"
          label={t('photo.openSettings')}
          onPress={openSystemSettings}
        />
      )}
    </Field>
  );
}
