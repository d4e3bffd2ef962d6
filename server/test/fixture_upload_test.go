package test

import (
	"bytes"
	"image"
	"image/png"
	"mime/multipart"
	"os"
	"path"

	"github.com/stretchr/testify/require"

	"vaiven/api"
)

// requestUpload sends content under the name a.jpg, whatever its format.
func (a *account) requestUpload(content []byte) *api.UploadFileResponse {
	t := a.server.t
	var requestBody bytes.Buffer
	form := multipart.NewWriter(&requestBody)
	must(must(form.CreateFormFile("file", "a.jpg")).Write(content))
	require.NoError(t, form.Close())
	return must(a.UploadFileWithBodyWithResponse(t.Context(), form.FormDataContentType(), &requestBody))
}

// uploadImage returns the URL of a new small image.
func (a *account) uploadImage() string {
	t := a.server.t
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8))))
	return requireSuccess(t, a.requestUpload(content.Bytes())).JSON201.URL
}

func (s *testServer) downloadFile(client *api.ClientWithResponses, url string) *api.GetFileResponse {
	return must(client.GetFileWithResponse(s.t.Context(), path.Base(url)))
}

func (s *testServer) countUploadedFiles() int {
	return len(must(os.ReadDir(s.config.UploadDirectory)))
}
