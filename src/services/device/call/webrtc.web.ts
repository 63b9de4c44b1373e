export const { MediaStream, RTCPeerConnection } = window;
export const { mediaDevices } = navigator;

export function releaseStream(stream: MediaStream | null): void {
  stream?.getTracks().forEach(track => track.stop());
}
