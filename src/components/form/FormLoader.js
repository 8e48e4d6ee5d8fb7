import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useRead } from '../../hooks/useRead';
import Loaded from '../Loaded';
import Page from '../Page';

/** Reads what a form starts from, and from then on keeps the form up whatever later reads say. */
export default function FormLoader({ title, read, input, Form }) {
  const query = useRead(useRoute().key, read, input);
  const [start, setStart] = useState(null);
  if (!start && query.data) setStart(query.data);
  if (start) return <Form title={title} {...start} />;
  return (
    <Page title={title}>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
