import { useEffect, useState } from "react";
import { readAssessment } from "@/services/assessments";
import type { Assessment } from "@/types/assessment";
import { describeFailure } from "@/utils/failures";
import { useServices } from "./useServices";

/** Both are missing while it loads. */
export interface StoredAssessment {
  assessment?: Assessment;
  failure?: string;
}

/** Reads an assessment, and again each time `active` turns true. */
export function useStoredAssessment(id: string, active = true): StoredAssessment {
  const { database } = useServices();
  const [stored, setStored] = useState<StoredAssessment>({});
  useEffect(() => {
    if (!active) return;
    readAssessment(database, id).then(
      (assessment) => setStored({ assessment }),
      (failure: unknown) => setStored({ failure: describeFailure(failure) }),
    );
  }, [database, id, active]);
  return stored;
}
