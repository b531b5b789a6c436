import type { Box } from '../../types/geometry';
import type { Template } from '../../types/template';
import type { DrawCommand, TextFigure } from '../layout/drawCommand';
import { CAP_HEIGHT_EM } from '../layout/layoutText';
import { translateMatrix } from '../layout/matrix';
import type { Scene } from '../layout/scene';
import { flattenLayers } from '../template/layerTree';

export interface TextCommand {
  readonly command: DrawCommand;
  readonly figure: TextFigure;
  /** From the top of the first line's capitals to the last baseline, and as wide as the paragraph. */
  readonly inkBox: Box;
}

function getInkBox({ height, matrix }: DrawCommand, { block, fontSize, left, paragraphWidthEm }: TextFigure): Box {
  const leading = ((block.lineHeight - CAP_HEIGHT_EM) / 2) * fontSize;
  return {
    width: paragraphWidthEm * fontSize,
    height: height - 2 * leading,
    matrix: translateMatrix(matrix, left, leading),
  };
}

/** Returns the commands of text layers, without the icons, which are also drawn as glyphs. */
export function listTextCommands(template: Template, scene: Scene): TextCommand[] {
  const textLayers = flattenLayers(template.layers).filter(layer => layer.kind === 'text');
  const textLayerIds = new Set(textLayers.map(layer => layer.id));
  return scene.commands.flatMap(command => {
    const [figure] = command.figures;
    return figure?.type === 'text' && textLayerIds.has(command.layerId)
      ? [{ command, figure, inkBox: getInkBox(command, figure) }]
      : [];
  });
}
