import { useKeepAwake } from 'expo-keep-awake';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { layout } from '../../components/layout';
import Loaded from '../../components/Loaded';
import Cells from '../../components/measurements/Cells';
import Page from '../../components/Page';
import Photo from '../../components/Photo';
import QuietButton from '../../components/QuietButton';
import { palette, space } from '../../constants/theme';
import { useToast } from '../../context/ToastContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useDocumentContext } from '../../hooks/useDocumentContext';
import { useLookup } from '../../hooks/useLookup';
import { shareText } from '../../services/device/share';
import { cuttingFacts, cuttingText } from '../../services/documents/cuttingSlip';
import { exportCuttingSlip } from '../../services/documents/exportPdf';
import { getOrder } from '../../services/register/orderRecord';
import { inReadingOrder } from '../../utils/script';

function Slip({ order }) {
  const context = useDocumentContext();
  const { t } = context;
  const { number, name, bookNo, items, day, unit, remarks } = cuttingFacts(context, order);
  return (
    <Card>
      <View style={styles.head}>
        <View style={layout.ends}>
          <AppText variant="huge">{number}</AppText>
          <AppText variant="title">{name}</AppText>
        </View>
        <View style={layout.ends}>
          <AppText variant="heading">{items}</AppText>
          <AppText variant="heading">{day}</AppText>
        </View>
        <AppText variant="detail" color={palette.muted}>
          {[unit ?? t('order.noMeasurements'), bookNo].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {unit && <Cells set={order.measurementSnapshot} variant="figure" />}
      {remarks.map((remark, index) => (
        <AppText key={index} variant="heading">
          {remark}
        </AppText>
      ))}
      {order.photoUri && <Photo name={order.photoUri} label={t('photo.reference')} />}
    </Card>
  );
}

export default function CuttingSlipScreen({ route }) {
  const context = useDocumentContext();
  const { t } = context;
  const showToast = useToast();
  const lookup = useLookup(getOrder, route.params.id);
  const { attempt, isBusy } = useAttempt();
  const order = lookup.data;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function sendAsText() {
    if (await shareText(inReadingOrder(cuttingText(context, order))))
      showToast({ text: t('common.copied') });
  }

  return (
    <Page title={t('order.cuttingSlip')}>
      <Loaded lookup={lookup}>
        {() => (
          <ScrollView contentContainerStyle={layout.content}>
            <Slip order={order} />
            <View style={layout.wrap}>
              <QuietButton
                tinted
                icon="document-text-outline"
                busy={isBusy}
                label={t('pdf.export')}
                onPress={() => attempt(() => exportCuttingSlip(context, order), 'pdfFailed')}
              />
              <QuietButton
                tinted
                icon="share-social-outline"
                label={t('order.sendAsText')}
                onPress={() => attempt(sendAsText, 'noApp')}
              />
            </View>
          </ScrollView>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.xs, borderBottomWidth: 2, borderColor: palette.ink },
});
