import { buildPrusaGcode, buildSliced3mf, buildZip, joinLines } from '../../test/files/slicerFiles';
import { describeScreens } from '../support/describeScreens';
import { dispatchFileDrag, pickSlicerFile } from '../support/slicerInput';

const path = '/prints/edit';

describeScreens('slicer', [
  {
    name: 'filled',
    path,
    prepare: page =>
      pickSlicerFile(page, 'Seed_tray_0.2mm_PLA_MK4S_1h30m.gcode', buildPrusaGcode()),
    readyText: /^Filled from/,
  },
  {
    name: 'estimated',
    path,
    prepare: page =>
      pickSlicerFile(page, 'Wall hook.gcode', joinLines(';TIME:2700', ';Filament used: 4.2m')),
    readyText: /are an estimate/,
  },
  {
    name: 'unmatched',
    path,
    prepare: page =>
      pickSlicerFile(page, 'Supports.gcode', buildPrusaGcode({ filament_type: 'PVA' })),
    readyText: /No PVA spool/,
  },
  {
    name: 'plates',
    path,
    prepare: page => pickSlicerFile(page, 'Box.gcode.3mf', buildSliced3mf()),
    readyText: 'Choose a plate',
  },
  {
    name: 'unsliced',
    path,
    prepare: page => pickSlicerFile(page, 'Box.3mf', buildZip({ '3D/3dmodel.model': '<model/>' })),
    readyText: /has not been sliced/,
  },
  {
    name: 'dragging',
    path: '/',
    prepare: page => dispatchFileDrag(page, 'dragenter', { name: 'Box.gcode', text: '' }),
    readyText: 'Drop to log a print',
  },
]);
