import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { corners, palette } from '../constants/theme';
import { useWords } from '../context/WordsContext';
import Icon from './Icon';
import { layout } from './layout';
import QuietButton from './QuietButton';
import StoredPicture from './StoredPicture';
import Touch from './Touch';

function FullSize({ name, label, onClose }) {
  const { t } = useWords();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.viewer}
      >
        <View role="dialog" aria-modal aria-label={label} style={layout.fill}>
          <View style={layout.fill}>
            <StoredPicture name={name} label={label} />
          </View>
          <QuietButton
            icon="close"
            label={t('common.close')}
            color={palette.onBrand}
            onPress={onClose}
          />
        </View>
      </Modal>
    </Portal>
  );
}

function OpeningPhoto({ name, label, isSmall, frame, children }) {
  const { t } = useWords();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touch label={t('photo.open')} onPress={() => setOpen(true)} style={frame}>
        <StoredPicture name={name} label={label} isSmall={isSmall}>
          {children}
        </StoredPicture>
      </Touch>
      {isOpen && <FullSize name={name} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A square of `size`, or with no size the whole picture. A tap opens it. Without one, `icon` shows. */
function Photo({ name, label, size, icon = 'image-outline' }) {
  const placeholder = <Icon name={icon} size={size ? size / 2 : 48} />;
  const frame = [styles.frame, size ? { width: size, height: size } : styles.whole];
  if (!name) return <View style={frame}>{placeholder}</View>;
  return (
    <OpeningPhoto name={name} label={label} isSmall={Boolean(size)} frame={frame}>
      {placeholder}
    </OpeningPhoto>
  );
}

export default memo(Photo);

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: corners.tile,
    backgroundColor: palette.brandTint,
  },
  viewer: { flex: 1, backgroundColor: palette.toast },
  whole: { width: '100%', aspectRatio: 1 },
});
