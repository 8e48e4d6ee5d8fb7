import { useState } from 'react';
import { useLookup } from '../../hooks/useLookup';
import Loaded from '../Loaded';
import Page from '../Page';

/** Reads what a form starts from, and from then on keeps the form up whatever later reads say. */
export default function FormLoader({ title, find, input, Form }) {
  const lookup = useLookup(find, input);
  const [start, setStart] = useState(null);
  if (!start && lookup.data) setStart(lookup.data);
  if (start) return <Form title={title} {...start} />;
  return (
    <Page title={title}>
      <Loaded lookup={lookup}>{() => null}</Loaded>
    </Page>
  );
}
