import { memo } from 'react';
import { View } from 'react-native';
import { palette } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { choosePhoto, takePhoto } from '../../services/device/camera';
import { openSystemSettings } from '../../services/device/system';
import { layout } from '../layout';
import Photo from '../Photo';
import QuietButton from '../QuietButton';
import Field from './Field';

/** Edits the photo at `path` in a form. Until Save, the form's draft is what owns a new photo. */
function PhotoField({ label, path, value, problem, onChange, onPick }) {
  const { t } = useWords();
  return (
    <Field label={label} problem={problem}>
      {value && (
        <View style={layout.row}>
          <Photo name={value} label={label} size={96} />
          <QuietButton
            label={t('photo.remove')}
            color={palette.danger}
            onPress={() => onChange(null)}
          />
        </View>
      )}
      <View style={layout.wrap}>
        <QuietButton
          tinted
          icon="camera-outline"
          label={t('photo.take')}
          onPress={() => onPick(path, takePhoto)}
        />
        <QuietButton
          tinted
          icon="images-outline"
          label={t('photo.choose')}
          onPress={() => onPick(path, choosePhoto)}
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

export default memo(PhotoField);
