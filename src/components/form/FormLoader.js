import { useState } from 'react';
import { useLookup } from '../../hooks/useLookup';
import Loaded from '../Loaded';
import Page from '../Page';

/** Looks up what a form stands on, and keeps the form up even if that is later gone. */
export default function FormLoader({ title, find, input, Form }) {
  const lookup = useLookup(find, input);
  const [start, setStart] = useState(null);
  if (lookup.data && lookup.data !== start) setStart(lookup.data);
  if (start) return <Form title={title} {...start} />;
  return (
    <Page title={title}>
      <Loaded lookup={lookup}>{() => null}</Loaded>
    </Page>
  );
}
