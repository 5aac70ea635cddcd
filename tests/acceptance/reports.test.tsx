import { exportPdf, openPreview } from '../../src/features/reports/__tests__/reportActions';
import { setUpFarmFactory } from '../support/farmFixture';
import { renderAppAs } from '../support/renderApp';
import { startGoServer } from '../support/servers';

const createFarm = setUpFarmFactory(startGoServer);

it('check 10: the report of a site with 3 nets is shared as a PDF with summary counts', async () => {
  const farm = await createFarm();
  const deployedNet = await farm.createNet({ code: 'N-001', status: 'deployed' });
  const failedNet = await farm.createNet({ code: 'N-002', minimumStrengthKg: 60 });
  const repairedNet = await farm.createNet({ code: 'N-003', status: 'dirty' });
  await farm.createEvent('diver', { netId: deployedNet.id, type: 'inspection', holesFound: 0 });
  await farm.createEvent('workshop', {
    netId: failedNet.id,
    type: 'strength_test',
    breakingStrengthKg: 45,
  });
  await farm.createEvent('workshop', {
    netId: repairedNet.id,
    type: 'repair',
    repairFinished: true,
  });
  const phone = await renderAppAs(farm, 'manager');
  await openPreview();

  const { fileName, text } = await exportPdf(phone);

  expect(fileName).toMatch(/^Integrity report Frøya .*\.pdf$/);
  expect(text).toContain('3 All nets 1 Deployed 1 Clean 0 Dirty 1 In repair 0 Storage');
  expect(text).toContain('1 Failed test 0 Overdue 2 Never tested 0 Deployed by override');
  expect(text).toContain('1 Inspections 1 Strength tests 1 Repairs 0 Treatments');
  expect(text).toMatch(/Last treatment Repairs N-001 Deployed.*N-002 In repair.*N-003 Clean/);
});
