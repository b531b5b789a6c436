import type { ReactElement } from 'react';
import type { FieldEnvironment } from '../../../engine/template/fieldEnvironment';
import { declareContainer } from '../../../engine/template/layerScopes';
import type { ContainerLayer } from '../../../types/layer';
import { VariableField } from '../customise/VariableField';

interface ContainerControlsProps {
  layer: ContainerLayer;
  /** That of the container's own fields. */
  environment: FieldEnvironment;
}

/** The literal variables of a group or series, such as the location of a forecast. */
export function ContainerControls({ layer, environment }: ContainerControlsProps): ReactElement {
  const { variableScopes } = declareContainer(environment.scope, layer);

  return (
    <>
      {variableScopes
        .filter(({ variable }) => variable.type !== 'formula')
        .map(scope => (
          <VariableField
            key={scope.variable.name}
            ownerId={layer.id}
            scope={scope}
            context={environment.context}
            isEditable={false}
          />
        ))}
    </>
  );
}
