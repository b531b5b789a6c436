import type { ReactElement } from 'react';
import { DIALOG_OUTCOMES, OWNERSHIPS } from '../fakes/createFakeBilling';
import type { FakeServices } from '../fakes/createFakeServices';
import { Checkbox, Select } from './inputs';
import { useObservableState } from './useObservableState';

interface StoreControlsProps {
  services: FakeServices;
}

export function StoreControls({ services: { billing, adSlot } }: StoreControlsProps): ReactElement {
  const store = useObservableState(billing.state);
  const ads = useObservableState(adSlot.state);

  return (
    <fieldset>
      <legend>Store</legend>
      <Select
        label="Inlay Pro"
        options={OWNERSHIPS}
        value={store.ownership}
        onChange={ownership => billing.state.update({ ownership })}
      />
      <Select
        label="Purchase ends as"
        options={DIALOG_OUTCOMES}
        value={store.dialogOutcome}
        onChange={dialogOutcome => billing.state.update({ dialogOutcome })}
      />
      <Checkbox
        label="Store reachable"
        value={store.isReachable}
        onChange={isReachable => billing.state.update({ isReachable })}
      />
      <Checkbox
        label="Test ad"
        value={ads.hasBanner}
        onChange={hasBanner => adSlot.state.update({ hasBanner, isPrivacyOptionsRequired: hasBanner })}
      />
    </fieldset>
  );
}
