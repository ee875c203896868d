import { downloadFile, stopDownload } from "@dr.pogodin/react-native-fs";
import type { FileTransfer, TransferRequest } from "../files";
import { files, prepareDestination } from "./files";

const PROGRESS_INTERVAL_MS = 200;

interface RunningTransfer {
  status: Promise<number>;
  cancel(): void;
}

async function runUntilAborted(
  signal: AbortSignal | undefined,
  startTransfer: () => RunningTransfer,
): Promise<number> {
  if (signal?.aborted) {
    throw new Error("The transfer was aborted");
  }
  const { status, cancel } = startTransfer();
  signal?.addEventListener("abort", cancel);
  try {
    return await status;
  } finally {
    signal?.removeEventListener("abort", cancel);
  }
}

function startUpload(request: TransferRequest): RunningTransfer {
  const xhr = new XMLHttpRequest();
  const status = new Promise<number>((resolve, reject) => {
    xhr.onload = () => resolve(xhr.status);
    xhr.onerror = () => reject(new Error("The upload failed"));
    xhr.ontimeout = () => reject(new Error("The upload timed out"));
    xhr.onabort = () => reject(new Error("The upload was aborted"));
  });
  xhr.upload.onprogress = ({ loaded, total }) =>
    request.onProgress?.(loaded / total);
  xhr.open("PUT", request.url);
  for (const [name, value] of Object.entries(request.headers)) {
    xhr.setRequestHeader(name, value);
  }

  // React Native streams a part with a `uri` from disk. The DOM's types do not know that form.
  const filePart = {
    uri: files.getUri(request.path),
    name: "file",
    type: "application/octet-stream",
  };
  const form = new FormData();
  form.append("file", filePart as unknown as Blob);
  xhr.send(form);
  return { status, cancel: () => xhr.abort() };
}

function startDownload(
  request: TransferRequest,
  toFile: string,
): RunningTransfer {
  let jobId: number;
  const status = new Promise<number>((resolve, reject) => {
    const job = downloadFile({
      fromUrl: request.url,
      toFile,
      headers: request.headers,
      cacheable: false,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten, contentLength }) =>
        request.onProgress?.(
          bytesWritten / Math.max(contentLength, bytesWritten, 1),
        ),
      // iOS reports an interrupted download only here, and never settles the job's promise.
      resumable: () => reject(new Error("The download was interrupted")),
    });
    jobId = job.jobId;
    job.promise.then(result => resolve(result.statusCode), reject);
  });
  return { status, cancel: () => stopDownload(jobId) };
}

export const transfer: FileTransfer = {
  upload: request =>
    runUntilAborted(request.signal, () => startUpload(request)),

  async download(request) {
    const toFile = await prepareDestination(request.path);
    return runUntilAborted(request.signal, () =>
      startDownload(request, toFile),
    );
  },
};
