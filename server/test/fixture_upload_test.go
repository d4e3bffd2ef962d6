package test

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"os"
	"path"
	"testing"

	"github.com/stretchr/testify/require"

	"vaiven/api"
)

func encodeSmallImage(t *testing.T) []byte {
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return content.Bytes()
}

// encodeUploadForm names content a.jpg, whatever its format.
func encodeUploadForm(t *testing.T, content []byte) (contentType string, requestBody *bytes.Buffer) {
	requestBody = &bytes.Buffer{}
	form := multipart.NewWriter(requestBody)
	must(must(form.CreateFormFile("file", "a.jpg")).Write(content))
	require.NoError(t, form.Close())
	return form.FormDataContentType(), requestBody
}

func (a *account) requestUpload(content []byte) *api.UploadFileResponse {
	contentType, requestBody := encodeUploadForm(a.server.t, content)
	return must(a.UploadFileWithBodyWithResponse(a.server.t.Context(), contentType, requestBody))
}

// uploadImage returns the URL of a new small image.
func (a *account) uploadImage() string {
	t := a.server.t
	t.Helper()
	return requireSuccess(t, a.requestUpload(encodeSmallImage(t))).JSON201.URL
}

func (s *testServer) downloadFile(client *api.ClientWithResponses, url string) *api.GetFileResponse {
	return must(client.GetFileWithResponse(s.t.Context(), path.Base(url)))
}

func (s *testServer) countUploadedFiles() int {
	return len(must(os.ReadDir(s.config.UploadDirectory)))
}
