package share

import (
	"bytes"
	"context"
	"crypto/sha256"
	_ "embed" // The page's files are embedded as strings.
	"encoding/base64"
	"fmt"
	"html/template"

	"vaiven/internal/i18n"
)

var (
	//go:embed page.html.tmpl
	pageSource string
	//go:embed page.css
	pageStyle template.CSS
	//go:embed page.js
	pageScript template.JS

	pageTemplate = template.Must(template.New("page").Funcs(template.FuncMap{
		"getStyle":  func() template.CSS { return pageStyle },
		"getScript": func() template.JS { return pageScript },
	}).Parse(pageSource))

	pageScriptHash = sha256.Sum256([]byte(pageScript))
)

// ContentSecurityPolicy allows the page's own script and its requests to this server, and no other host.
var ContentSecurityPolicy = fmt.Sprintf(
	"default-src 'none'; style-src 'unsafe-inline'; img-src data:; script-src 'sha256-%s'; connect-src 'self'; frame-ancestors 'none'",
	base64.StdEncoding.EncodeToString(pageScriptHash[:]),
)

// RenderExpiredPage returns the HTML for an unknown or expired link.
func RenderExpiredPage(ctx context.Context) ([]byte, error) {
	return renderTemplate(page{Language: i18n.GetLanguage(ctx), TitleKey: "expired", NoticeKey: "notice.expired"})
}

func renderTemplate(data page) ([]byte, error) {
	var html bytes.Buffer
	if err := pageTemplate.Execute(&html, data); err != nil {
		return nil, fmt.Errorf("execute share page template: %w", err)
	}
	return html.Bytes(), nil
}
