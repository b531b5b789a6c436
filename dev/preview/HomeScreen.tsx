import type { ReactElement } from 'react';
import type { WidgetSize } from '../../src/types/geometry';
import { convertCellsToDp, formatGridSize } from '../../src/utils/gridSize';
import { PlacedWidget } from './PlacedWidget';
import type { PreviewHandle } from './previewHandle';
import { useObservableState } from './useObservableState';

const GRID_SIZES = [
  [4, 2],
  [2, 2],
  [4, 1],
  [2, 1],
  [4, 4],
] as const;
const SIZES: readonly WidgetSize[] = GRID_SIZES.map(([columnCount, rowCount]) => ({
  widthDp: convertCellsToDp(columnCount),
  heightDp: convertCellsToDp(rowCount),
}));

interface HomeScreenProps {
  preview: PreviewHandle;
}

/** A launcher that displays the frames which the refresh task published. */
export function HomeScreen({ preview: { device, services } }: HomeScreenProps): ReactElement {
  const { widgetHost } = services;
  const { widgets, executedActions } = useObservableState(widgetHost.state);
  const { isScreenOn } = useObservableState(device);
  const lastAction = executedActions.at(-1);

  return (
    <section aria-label="Home screen" className={`phone home-screen ${isScreenOn ? '' : 'screen-off'}`}>
      <div className="actions">
        Add a widget:
        {SIZES.slice(0, 3).map(size => (
          <button key={formatGridSize(size)} onClick={() => widgetHost.placeWidget([size])}>
            {formatGridSize(size)}
          </button>
        ))}
      </div>
      {widgets.length === 0 && (
        <p className="hint">
          Choose a size above, then a design in Inlay. The widget appears here, and follows the controls beside it.
        </p>
      )}
      {widgets.map(widget => (
        <div key={widget.hostId}>
          <PlacedWidget widget={widget} onTap={point => widgetHost.tapWidget(widget.hostId, point)} />
          {widget.hostId > 0 ? (
            <div className="actions">
              <select
                aria-label="Resize"
                value=""
                onChange={event => widgetHost.resizeWidget(widget.hostId, [SIZES[Number(event.target.value)]!])}
              >
                <option value="">Resize</option>
                {SIZES.map((size, index) => (
                  <option key={index} value={index}>
                    {formatGridSize(size)}
                  </option>
                ))}
              </select>
              <button onClick={() => widgetHost.removeWidget(widget.hostId)}>Remove</button>
            </div>
          ) : (
            `On the ${widget.surface} surface`
          )}
        </div>
      ))}
      {lastAction && <p role="status">Last tap ran: {`${lastAction.type} ${lastAction.target}`}</p>}
    </section>
  );
}
