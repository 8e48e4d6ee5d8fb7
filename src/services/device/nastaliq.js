import { Platform } from 'react-native';

// Android's TextView cuts whatever is drawn outside its lines, whatever the padding. The top stroke
// of a ک or گ overhangs the start of a line, so there the room has to be in the text itself.
const ANDROID = {
  lineHeight: 2.9,
  withStrokeRoom: (text) => text.replace(/^[\u200F\u2066-\u2068]*(?=[کگ])/gm, '$&\u2002'),
};

export const NASTALIQ =
  Platform.OS === 'android' ? ANDROID : { lineHeight: 2.3, withStrokeRoom: (text) => text };
