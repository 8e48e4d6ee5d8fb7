import { useMemo, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { useStableCallback } from '../../hooks/useStableCallback';
import { layout } from '../layout';
import MainButton from '../MainButton';
import Page from '../Page';
import ProblemText from '../ProblemText';
import Prompt from '../Prompt';
import QuestionPrompt from '../QuestionPrompt';
import { FormContext } from './Field';

/** The one layout of every form, around the state from `useForm`. `around(save)` fills the footer. */
export default function FormPage({
  form,
  saveLabel,
  around = (save) => save,
  children,
  ...pageProps
}) {
  const submit = useStableCallback(form.submit);
  const { t } = useWords();
  const scroller = useRef(null);
  const content = useRef(null);

  const context = useMemo(
    () => ({
      inputs: new Set(),
      reveal: (field) =>
        field?.measureLayout(content.current, (x, y) =>
          scroller.current?.scrollTo({ y: Math.max(0, y - space.lg) }),
        ),
    }),
    [],
  );

  const label = saveLabel ?? t('common.save');
  const save = useMemo(() => <MainButton label={label} onPress={submit} />, [label, submit]);
  const footer = (
    <>
      <ProblemText problem={form.failure} />
      {around(save)}
    </>
  );

  return (
    <Page footer={footer} {...pageProps}>
      <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <View ref={content} collapsable={false} style={layout.content}>
          <FormContext value={context}>{children}</FormContext>
        </View>
      </ScrollView>
      <QuestionPrompt question={form.question} />
      {form.exit && (
        <Prompt
          title={t('form.discardTitle')}
          text={t('form.discardText')}
          confirm={{ label: t('form.discard'), danger: true, onPress: form.exit.discard }}
          cancelLabel={t('form.keepEditing')}
          onCancel={form.exit.stay}
        />
      )}
    </Page>
  );
}
