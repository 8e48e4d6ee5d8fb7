import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Figure from '../../components/Figure';
import IconTile from '../../components/IconTile';
import { layout } from '../../components/layout';
import MeasurementGrid from '../../components/measurements/MeasurementGrid';
import PaymentPrompt from '../../components/orders/PaymentPrompt';
import Photo from '../../components/Photo';
import QuietButton from '../../components/QuietButton';
import Section from '../../components/Section';
import { palette, space } from '../../constants/theme';
import { useWords } from '../../context/WordsContext';
import { useOpenLink } from '../../hooks/useOpenLink';
import { callLink } from '../../rules/links';
import { balanceOf } from '../../rules/money';
import { sumOf } from '../../utils/collections';
import { showGarment, showRupees } from '../../utils/show';

function Owed({ customer }) {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  const { name, owing } = customer;
  return (
    <View style={layout.ends}>
      <Figure
        label={t('customer.owes')}
        value={showRupees(t, sumOf(owing, balanceOf))}
        variant="title"
      />
      <QuietButton
        icon="cash-outline"
        label={t('payment.receive')}
        onPress={() => setAsking(true)}
      />
      {isAsking && <PaymentPrompt name={name} orders={owing} onClose={() => setAsking(false)} />}
    </View>
  );
}

function Family({ customer }) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <View style={layout.chips}>
      {customer.family.map(({ id, name }) => (
        <QuietButton
          key={id}
          icon="person-outline"
          label={name}
          name={`${t('customer.samePhone')}: ${name}`}
          onPress={() => navigation.push('Customer', { id })}
        />
      ))}
    </View>
  );
}

/** Everything on a customer's page above their orders. */
export default function CustomerDetails({ customer, hasOrders }) {
  const { t, language } = useWords();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const measure = (garment) =>
    navigation.push('Measurements', { customerId: customer.id, garment });

  function renderSet(set) {
    const label = `${t('common.edit')}: ${showGarment(language, set.garmentName)}`;
    return (
      <Card key={set.id}>
        <MeasurementGrid
          set={set}
          end={
            <IconTile
              icon="create-outline"
              label={label}
              onPress={() => measure(set.garmentName)}
            />
          }
        />
      </Card>
    );
  }

  return (
    <View style={[layout.content, styles.details]}>
      <Card>
        <View style={[layout.row, styles.person]}>
          <Photo
            name={customer.photoUri}
            label={t('photo.title')}
            size={72}
            icon="person-outline"
          />
          <View style={layout.fill}>
            <AppText variant="title">{customer.name}</AppText>
            {customer.bookNo && (
              <AppText variant="detail" color={palette.muted}>
                {t('customer.numbered', customer)}
              </AppText>
            )}
          </View>
        </View>
        <View style={layout.row}>
          <QuietButton
            tinted
            icon="call-outline"
            label={customer.phone}
            name={`${t('customer.call')}: ${customer.phone}`}
            onPress={() => openLink(callLink(customer.phone))}
          />
          <IconTile
            icon="person-add-outline"
            label={t('customer.addFamily')}
            onPress={() => navigation.push('CustomerForm', { typed: customer.phone })}
          />
        </View>
        {customer.notes && <AppText>{customer.notes}</AppText>}
        {customer.owing.length > 0 && <Owed customer={customer} />}
        {customer.family.length > 0 && <Family customer={customer} />}
      </Card>
      <Section title={t('measurements.title')} />
      {customer.sets.map(renderSet)}
      <QuietButton
        tinted
        icon="resize-outline"
        label={t('measurements.add')}
        onPress={() => measure()}
      />
      <Section title={t('orders.title')} note={hasOrders ? null : t('orders.none')} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: space.sm },
  person: { gap: space.md },
});
