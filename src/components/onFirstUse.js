import { createElement } from 'react';

/** A component whose code runs when it is first shown, and so does not delay the start. */
export const onFirstUse = (load) =>
  function OnFirstUse(props) {
    return createElement(load(), props);
  };
