import { useState } from 'react';

import type { ImportPlan } from '../../../domain/import/planImport';
import { IntroStep } from '../components/IntroStep';
import { ProgressStep } from '../components/ProgressStep';
import { ReviewSteps } from '../components/ReviewSteps';
import type { RegisterFile } from '../readRegisterFile';
import { useImportRun } from '../useImportRun';

export function ImportScreen() {
  const [file, setFile] = useState<RegisterFile>();
  const [confirmedPlan, setConfirmedPlan] = useState<ImportPlan>();
  const importRun = useImportRun();

  function startImport(plan: ImportPlan) {
    setConfirmedPlan(plan);
    importRun.run(plan.nets);
  }

  if (!file) return <IntroStep onFileRead={setFile} />;
  if (!confirmedPlan) {
    return <ReviewSteps file={file} onConfirm={startImport} onRestart={() => setFile(undefined)} />;
  }
  return <ProgressStep fileName={file.name} plan={confirmedPlan} importRun={importRun} />;
}
