export const CERTIFICATE_TEMPLATE = `
<h1>{{endpoint}}</h1>
{{#label}}<p class="subtitle">{{label}}</p>{{/label}}
<p class="subtitle muted">{{checkSummary}}</p>
<div class="tiles">
  {{#tiles}}
  <div class="tile {{tone}}">{{caption}}<strong>{{value}}</strong></div>
  {{/tiles}}
</div>

{{#findings}}
<div class="avoid-break">
  {{#heading}}<h2>{{heading}}</h2>{{/heading}}
  <div class="entry">
    <div class="entry-title">
      <h3>{{title}}</h3>
      {{#urgency}}<span class="badge {{severity}}">{{urgency}}</span>{{/urgency}}
    </div>
    <p class="muted">{{hint}}</p>
    {{#command}}
    <ol>{{#steps}}<li>{{.}}</li>{{/steps}}</ol>
    <pre>{{command}}</pre>
    {{/command}}
  </div>
</div>
{{/findings}}

{{#fields}}
<div class="avoid-break">
  {{#heading}}<h2>{{heading}}</h2>{{/heading}}
  <div class="field">
    <dl><dt class="muted">{{name}}</dt><dd class="{{className}}">{{value}}</dd></dl>
  </div>
</div>
{{/fields}}

{{#chain}}
<div class="avoid-break">
  {{#heading}}<h2>{{heading}}</h2>{{/heading}}
  <div class="entry">
    <div class="entry-title">
      <h3>{{name}}</h3>
      <span class="badge neutral">{{role}}</span>
    </div>
    <p class="muted">{{details}}</p>
    <p class="muted monospace">{{fingerprint}}</p>
  </div>
</div>
{{/chain}}

{{#hasSans}}
<div class="avoid-break">
  <h2>Names covered</h2>
  <div class="entry">
    {{#sans}}
    <span class="san">
      <span class="monospace">{{name}}</span>
      {{#match}}<span class="badge ok">{{match}}</span>{{/match}}
    </span>
    {{/sans}}
  </div>
</div>
{{/hasSans}}
`;
