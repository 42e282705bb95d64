import { useState } from 'react';

import { useServices } from '@/components/services-context';
import { waitForPaint } from '@/components/wait-for-paint';
import { LoopImportError, type LoopProblem } from '@/lib/import-export/loop/loop-error';
import type { HabitPlan } from '@/lib/import-export/loop/plan-loop-import';
import { readLoopExport } from '@/lib/import-export/loop/read-loop-export';
import { useAppDispatch } from '@/store/hooks';
import { importLoopHabits, previewLoopImport } from '@/store/loop-import';

export type PreviewStep = {
  name: 'preview';
  fileName: string;
  habitPlans: HabitPlan[];
  unexportedHabitCount: number;
  saveStatus: 'idle' | 'saving' | 'failed';
};

type ImportStep =
  | { name: 'start' }
  | { name: 'reading'; fileName: string; ratio: number }
  | { name: 'refused'; problem: LoopProblem }
  | PreviewStep
  | { name: 'finished' };

function getProblem(error: unknown): LoopProblem {
  return error instanceof LoopImportError ? error.problem : { type: 'unreadableFile' };
}

export function useLoopImport() {
  const dispatch = useAppDispatch();
  const { files, device } = useServices();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });
  const [isChoosingFile, setIsChoosingFile] = useState(false);

  async function pickAndReadFile() {
    const file = await files.pickFile();
    if (!file) return;

    const fileName = file.name;
    const showProgress = (ratio: number) => {
      setStep({ name: 'reading', fileName, ratio });
      return waitForPaint();
    };
    await showProgress(0);
    const { habits, unexportedHabitCount } = await readLoopExport(file, showProgress);
    const habitPlans = dispatch(previewLoopImport(habits));
    setStep({ name: 'preview', fileName, habitPlans, unexportedHabitCount, saveStatus: 'idle' });
  }

  async function chooseFile() {
    setIsChoosingFile(true);
    await pickAndReadFile().catch((error) => {
      setStep({ name: 'refused', problem: getProblem(error) });
    });
    setIsChoosingFile(false);
  }

  async function confirmImport(preview: PreviewStep) {
    setStep({ ...preview, saveStatus: 'saving' });
    await waitForPaint();
    const isSaved = await dispatch(importLoopHabits(preview.habitPlans.map(({ habit }) => habit)));
    if (isSaved) device.playHaptic('success');
    setStep(isSaved ? { name: 'finished' } : { ...preview, saveStatus: 'failed' });
  }

  return { step, isChoosingFile, chooseFile, confirmImport };
}
