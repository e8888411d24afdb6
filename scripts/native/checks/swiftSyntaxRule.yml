# An ast-grep rule. The parser marks unparseable text as ERROR, and inserts an empty node for a
# missing token.
id: swift-syntax
language: Swift
severity: error
message: Swift syntax error
rule:
  any:
    - kind: ERROR
    - kind: source_file
      has:
        regex: '^$'
        stopBy: end
